import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './database';

/**
 * Inserts rows, or updates the columns that they name. All rows must have the same keys.
 *
 * The rows are bound as one JSON array of arrays that SQLite unpacks, which costs far less
 * JavaScript time than one parameter for each value. Each row is materialized as JSONB, because
 * SQLite would otherwise serialize and parse it again for every column.
 */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  transaction: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  // A newer server may send fields for which this version has no column.
  const keys = Object.keys(getTableColumns(table)).filter((key) => key in firstRow);
  const tuples = rows.map((row: Record<string, unknown>) => keys.map((key) => row[key]));
  const columns = keys.map((key) => `"${toSnakeCase(key)}"`);
  const values = keys.map((_key, index) => `tuple ->> ${index}`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await transaction.run(
    sql`insert into ${table} (${sql.raw(columns.join())})
        with input as materialized (
          select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)})
        )
        select ${sql.raw(values.join())} from input where true
        on conflict (id) do update set ${sql.raw(assignments.join())}`,
  );
}
