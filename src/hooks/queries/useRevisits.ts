import type { UseQueryResult } from '@tanstack/react-query';

import {
  findRevisit,
  listAgendaRevisits,
  listOpenRevisits,
  REVISIT_DETAILS_TABLES,
} from '@db/repositories/revisitRepository';
import type { RevisitDetails } from '@models/revisit';
import { useLocalQuery } from './useLocalQuery';

/** The earliest open revisit of each provider, by provider id. */
export function useNextRevisits(): UseQueryResult<Record<string, RevisitDetails>> {
  return useLocalQuery({
    key: ['nextRevisits'],
    tables: REVISIT_DETAILS_TABLES,
    async load(executor) {
      const latestFirst = (await listOpenRevisits(executor)).reverse();
      return Object.fromEntries(latestFirst.map((revisit) => [revisit.providerId, revisit]));
    },
  });
}

/** Every open revisit, and the completed ones from firstDayIndex to lastDayIndex. */
export function useAgendaRevisits(
  firstDayIndex: number,
  lastDayIndex: number,
): UseQueryResult<RevisitDetails[]> {
  return useLocalQuery({
    key: ['agendaRevisits', firstDayIndex, lastDayIndex],
    tables: REVISIT_DETAILS_TABLES,
    load: (executor) => listAgendaRevisits(executor, firstDayIndex, lastDayIndex),
    keepsPreviousData: true,
  });
}

/** The data is null once the revisit is deleted, or its provider is hidden or erased. */
export function useRevisit(revisitId: string): UseQueryResult<RevisitDetails | null> {
  return useLocalQuery({
    key: ['revisit', revisitId],
    tables: REVISIT_DETAILS_TABLES,
    load: (executor) => findRevisit(executor, revisitId),
  });
}
