import { sumBy } from '@utils/collections';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@utils/time';
import { computeHaversineDistanceM, type Coordinates } from './geometry';
import type { Provider } from './provider';
import type { Revisit } from './revisit';

/** Ordering takes cubic time in the number of stops. */
export const MAX_PICKED_STOP_COUNT = 20;

// These estimates decide only whether a picked stop fits before a revisit.
const TRAVEL_SPEED_M_PER_MS = 10_000 / HOUR_MS;
const STOP_DURATION_MS = 15 * MINUTE_MS;

export interface RouteStop {
  id: string;
  provider: Provider;
  /** Null for a provider that the agent picked. */
  revisit: Revisit | null;
  isDone: boolean;
  checkedInAt: string | null;
}

export interface NumberedStop extends RouteStop {
  number: number;
  /** From the previous stop or the origin. Null for a completed stop, and without either. */
  legDistanceM: number | null;
}

export interface DayRoute {
  stops: NumberedStop[];
  doneCount: number;
  remainingDistanceM: number;
}

interface RouteStart {
  origin: Coordinates | null;
  /** Epoch milliseconds. */
  now: number;
}

function listLegDistancesM(stops: RouteStop[], origin: Coordinates | null): (number | null)[] {
  return stops.map(({ provider }, index) => {
    const previous = stops[index - 1]?.provider ?? origin;
    return previous && computeHaversineDistanceM(previous, provider);
  });
}

function computeCost(stops: RouteStop[], { origin, now }: RouteStart) {
  const legDistancesM = listLegDistancesM(stops, origin);
  let time = now;
  let latenessMs = 0;
  stops.forEach(({ revisit }, index) => {
    const arrivalTime = time + (legDistancesM[index] ?? 0) / TRAVEL_SPEED_M_PER_MS;
    const dueTime = revisit ? toEpochMs(revisit.dueAt) : arrivalTime;
    latenessMs += Math.max(0, arrivalTime - dueTime);
    time = Math.max(arrivalTime, dueTime) + STOP_DURATION_MS;
  });
  return { latenessMs, distanceM: sumBy(legDistancesM, (distanceM) => distanceM ?? 0) };
}

/** Moves stop to the index that least delays the revisits and, among those, is the shortest. */
function reinsertStop(route: RouteStop[], stop: RouteStop, start: RouteStart): RouteStop[] {
  const otherStops = route.filter((other) => other !== stop);
  const candidates = Array.from({ length: otherStops.length + 1 }, (_, index) => {
    const stops = [...otherStops.slice(0, index), stop, ...otherStops.slice(index)];
    return { stops, ...computeCost(stops, start) };
  });
  return candidates.reduce((best, candidate) => {
    const difference =
      candidate.latenessMs - best.latenessMs || candidate.distanceM - best.distanceM;
    return difference < 0 ? candidate : best;
  }).stops;
}

/** Cheapest insertion. The second pass corrects choices made before all stops were inserted. */
function orderStops(stops: RouteStop[], start: RouteStart): RouteStop[] {
  const pickedStops = stops.filter((stop) => !stop.revisit);
  let route = stops.filter((stop) => stop.revisit).sort(compareByTime);
  for (const stop of [...pickedStops, ...pickedStops]) {
    route = reinsertStop(route, stop, start);
  }
  return route;
}

function compareByTime(first: RouteStop, second: RouteStop): number {
  const getTime = (stop: RouteStop) => toEpochMs(stop.checkedInAt ?? stop.revisit?.dueAt ?? 0);
  return getTime(first) - getTime(second);
}

/** Completed stops come first. The rest start at position, or else at the last completed stop. */
export function planDayRoute(
  stops: RouteStop[],
  position: Coordinates | null,
  now: number,
): DayRoute {
  const doneStops = stops.filter((stop) => stop.isDone).sort(compareByTime);
  const origin = position ?? doneStops.at(-1)?.provider ?? null;
  const remainingStops = orderStops(
    stops.filter((stop) => !stop.isDone),
    { origin, now },
  );
  const legDistancesM = listLegDistancesM(remainingStops, origin);
  return {
    stops: [...doneStops, ...remainingStops].map((stop, index) => ({
      ...stop,
      number: index + 1,
      legDistanceM: legDistancesM[index - doneStops.length] ?? null,
    })),
    doneCount: doneStops.length,
    remainingDistanceM: sumBy(legDistancesM, (distanceM) => distanceM ?? 0),
  };
}
