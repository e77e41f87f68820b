import { getDayIndex, toEpochMs } from '@utils/time';
import type { Schemas } from './apiTypes';
import type { Provider } from './provider';

export interface Revisit extends Readonly<Schemas['RevisitRecord']> {
  isInCalendar: boolean;
}

export interface RevisitDetails extends Revisit {
  provider: Provider;
}

/** An open revisit is due from the start of its day, because an agent can arrive early. */
export function isRevisitDue({ done, dueAt }: Revisit, now: number): boolean {
  return !done && getDayIndex(dueAt) <= getDayIndex(now);
}

export function isRevisitOverdue({ done, dueAt }: Revisit, now: number): boolean {
  return !done && toEpochMs(dueAt) < now;
}
