import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listRouteStops, ROUTE_STOP_TABLES } from '@db/repositories/dayRouteRepository';
import { useNow } from '@hooks/useNow';
import { type DayRoute, planDayRoute, type RouteStop } from '@models/dayRoute';
import { computeHaversineDistanceM, type Coordinates } from '@models/geometry';
import { getDayIndex } from '@utils/time';
import { useLocalQuery } from './useLocalQuery';

// GPS noise below this distance must not reorder the stops.
const REPLAN_DISTANCE_M = 50;

export function useDayRoute(position: Coordinates | null): {
  query: UseQueryResult<RouteStop[]>;
  route: DayRoute;
} {
  const now = useNow();
  const dayIndex = getDayIndex(now);
  const query = useLocalQuery({
    key: ['routeStops', dayIndex],
    tables: ROUTE_STOP_TABLES,
    load: (executor, agentId) => listRouteStops(executor, agentId, dayIndex),
  });
  const [origin, setOrigin] = useState(position);
  if (position && (!origin || computeHaversineDistanceM(origin, position) > REPLAN_DISTANCE_M)) {
    setOrigin(position);
  }
  const routeOrigin = position && origin;
  const route = useMemo(
    () => planDayRoute(query.data ?? [], routeOrigin, now),
    [now, query.data, routeOrigin],
  );
  return { query, route };
}
