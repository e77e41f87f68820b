import { auth } from './auth';
import { capture } from './capture';
import { checkIn } from './checkIn';
import { common } from './common';
import { deletion } from './deletion';
import { editor } from './editor';
import { home } from './home';
import { issues } from './issues';
import { map } from './map';
import { messages } from './messages';
import { packages } from './packages';
import { performance } from './performance';
import { prospects } from './prospects';
import { providers } from './providers';
import { review } from './review';
import { reviewQueue } from './reviewQueue';
import { revisits } from './revisits';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';
import { targets } from './targets';
import { territories } from './territories';
import { verification } from './verification';

export const en = {
  auth,
  capture,
  checkIn,
  common,
  deletion,
  editor,
  home,
  issues,
  map,
  messages,
  packages,
  performance,
  prospects,
  providers,
  review,
  reviewQueue,
  revisits,
  search,
  settings,
  sync,
  targets,
  territories,
  verification,
};
