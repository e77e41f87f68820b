/** Keeps the device calendar equal to the open revisits whose calendar toggle is on. */
import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { filter, merge, type Subscription } from 'rxjs';

import {
  type CalendarEventRow,
  deleteCalendarEvent,
  listCalendarEvents,
  upsertCalendarEvent,
} from '@db/repositories/calendarEventRepository';
import { listOpenRevisits, REVISIT_DETAILS_TABLES } from '@db/repositories/revisitRepository';
import type { CalendarEvent } from '@device/calendar';
import { i18n } from '@i18n/i18n';
import type { RevisitDetails } from '@models/revisit';
import type { AgentContext } from '@services/agentContext';
import { MINUTE_MS, toEpochMs, toTimestamp } from '@utils/time';

type CalendarContext = Pick<AgentContext, 'database' | 'device'>;

const EVENT_DURATION_MS = 30 * MINUTE_MS;

// Two concurrent runs would each create the same event.
const calendarMutex = new Mutex();

/** Device calendars sync to outside services, so an event holds the business name and time only. */
function buildEvent({ dueAt, provider }: RevisitDetails): CalendarEvent {
  return {
    title: i18n.t('calendar.eventTitle', { ns: 'revisits', businessName: provider.businessName }),
    startAt: dueAt,
    endAt: toTimestamp(toEpochMs(dueAt) + EVENT_DURATION_MS),
  };
}

async function saveEvent(
  { database, device }: CalendarContext,
  revisit: RevisitDetails,
  storedRow: CalendarEventRow | undefined,
): Promise<void> {
  const event = buildEvent(revisit);
  const { title, startAt } = event;
  if (storedRow?.title === title && storedRow.startAt === startAt) {
    return;
  }
  const calendarEventId = await device.calendar.saveEvent(
    event,
    storedRow?.calendarEventId ?? null,
  );
  if (!calendarEventId) {
    throw new Error(`no writable calendar for revisit ${revisit.id}`);
  }
  await database.transact((transaction) =>
    upsertCalendarEvent(transaction, { revisitId: revisit.id, calendarEventId, title, startAt }),
  );
}

async function removeEvent(
  { database, device }: CalendarContext,
  { calendarEventId, revisitId }: CalendarEventRow,
): Promise<void> {
  await device.calendar.removeEvent(calendarEventId);
  await database.transact((transaction) => deleteCalendarEvent(transaction, revisitId));
}

/** Resolves the ids of the revisits whose event could not be changed. The next run retries them. */
export function reconcileCalendar(context: CalendarContext): Promise<string[]> {
  return calendarMutex.runExclusive(async () => {
    const { reader } = context.database;
    const revisits = (await listOpenRevisits(reader)).filter((revisit) => revisit.isInCalendar);
    const rows = await listCalendarEvents(reader);
    const failedIds: string[] = [];
    for (const revisit of revisits) {
      const storedRow = rows.find((row) => row.revisitId === revisit.id);
      await saveEvent(context, revisit, storedRow).catch(() => failedIds.push(revisit.id));
    }
    for (const row of rows) {
      if (!revisits.some((revisit) => revisit.id === row.revisitId)) {
        await removeEvent(context, row).catch(() => failedIds.push(row.revisitId));
      }
    }
    return failedIds;
  });
}

/**
 * Reconciles after each local or synced change to a revisit or provider, and on each return to the
 * foreground, which follows a change of the calendar permission.
 */
export function scheduleCalendarUpdates(context: CalendarContext): Subscription {
  const tableNames = REVISIT_DETAILS_TABLES.map(getTableName);
  return merge(
    context.database.changedTables$.pipe(
      filter((changedNames) => tableNames.some((name) => changedNames.has(name))),
    ),
    context.device.lifecycle.state$.pipe(filter((state) => state.isForeground)),
  ).subscribe(() => {
    // A run rejects when sign-out closes the database during it.
    void Promise.allSettled([reconcileCalendar(context)]);
  });
}
