/** The single values that a pull delivers. */
import type { Operator } from '@models/account';
import type { Schemas } from '@models/apiTypes';
import type { Territory } from '@models/territory';
import { defineStoredValue } from './storedValueRepository';

export const storedTerritory = defineStoredValue<Territory | null>('territory', null);
export const storedOperator = defineStoredValue<Operator | null>('operator', null);
export const storedProgress = defineStoredValue<Schemas['MonthProgress'][]>('progress', []);
export const storedReadSequence = defineStoredValue('readSequence', 0);
/** Epoch milliseconds; null until the first pull has completed. */
export const storedLastSyncAt = defineStoredValue<number | null>('lastSyncAt', null);
