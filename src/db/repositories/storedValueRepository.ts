import { eq } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { storedValues } from '@db/schema/storedValues';

/** A single JSON value in the account's database. */
export interface StoredValue<Value> {
  key: string;
  read(executor: Executor): Promise<Value>;
  write(transaction: Executor, value: Value): Promise<void>;
}

export function defineStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return {
    key,
    async read(executor) {
      const [row] = await executor.select().from(storedValues).where(eq(storedValues.key, key));
      return row ? (row.value as Value) : defaultValue;
    },
    async write(transaction, value) {
      await transaction
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    },
  };
}
