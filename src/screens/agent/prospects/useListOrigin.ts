import { useState } from 'react';

import { computeHaversineDistanceM, type Coordinates } from '@models/geometry';

const MIN_ORIGIN_CHANGE_M = 25;

export interface ListOrigin {
  /** The position that the rows are sorted from. */
  origin: Coordinates | null;
  /** True when origin is frozen and the device has moved away from it. */
  isStale: boolean;
  freeze: () => void;
  unfreeze: () => void;
}

/** Follows position until frozen, so that rows never change order once the agent touches them. */
export function useListOrigin(position: Coordinates | null): ListOrigin {
  const [origin, setOrigin] = useState(position);
  const [isFrozen, setIsFrozen] = useState(false);
  const hasMoved =
    position && origin
      ? computeHaversineDistanceM(position, origin) >= MIN_ORIGIN_CHANGE_M
      : position !== origin;
  if (hasMoved && (!isFrozen || !position)) {
    setOrigin(position);
  }
  return {
    origin,
    isStale: hasMoved,
    freeze: () => setIsFrozen(true),
    unfreeze: () => setIsFrozen(false),
  };
}
