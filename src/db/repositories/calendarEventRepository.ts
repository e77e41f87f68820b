import { eq } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { calendarEvents } from '@db/schema/revisits';

export type CalendarEventRow = typeof calendarEvents.$inferSelect;

export function listCalendarEvents(executor: Executor): Promise<CalendarEventRow[]> {
  return executor.select().from(calendarEvents);
}

export async function upsertCalendarEvent(
  transaction: Executor,
  row: CalendarEventRow,
): Promise<void> {
  await transaction
    .insert(calendarEvents)
    .values(row)
    .onConflictDoUpdate({ target: calendarEvents.revisitId, set: row });
}

export async function deleteCalendarEvent(transaction: Executor, revisitId: string): Promise<void> {
  await transaction.delete(calendarEvents).where(eq(calendarEvents.revisitId, revisitId));
}
