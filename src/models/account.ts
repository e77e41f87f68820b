import type { Schemas } from './apiTypes';

export type Account = Schemas['AccountRecord'];
export type TokenPair = Schemas['TokenPair'];
export type Operator = Schemas['Operator'];
