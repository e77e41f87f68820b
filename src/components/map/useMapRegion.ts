import { useCallback, useMemo, useState } from 'react';

import type { Size } from '@models/dimensions';
import type { Coordinates } from '@models/geometry';
import {
  computeBounds,
  constrainCamera,
  type EdgePadding,
  fitCamera,
  type MapCamera,
  type MapRegion,
} from '@models/mapRegion';

const MAX_FIT_ZOOM = 17;

interface MapRegionState {
  region: MapRegion;
  /** True after the user pans or zooms. Until then the region follows fitPoints. */
  isMoved: boolean;
  setSize: (size: Size) => void;
  moveCamera: (camera: MapCamera) => void;
  zoomToPoints: (points: Coordinates[]) => void;
  resetCamera: () => void;
}

export function useMapRegion(
  fitPoints: Coordinates[],
  fitKey: unknown,
  padding: EdgePadding,
): MapRegionState {
  const [size, setMeasuredSize] = useState({ width: 0, height: 0 });
  const [move, setMove] = useState<{ camera: MapCamera; fitKey: unknown } | null>(null);
  if (move && move.fitKey !== fitKey) {
    setMove(null);
  }

  const { center, zoom } =
    move?.camera ?? fitCamera(computeBounds(fitPoints), size, padding, MAX_FIT_ZOOM);
  const { lat, lng } = center;
  // Each move gives a new region, even one that constrainCamera undid: the renderer then redraws.
  const region = useMemo(
    () => ({ ...size, center: { lat, lng }, zoom, ...move?.camera }),
    [size, lat, lng, zoom, move],
  );

  const setSize = useCallback(({ width, height }: Size) => {
    // A screen that is covered by another can report an empty layout.
    if (width > 0 && height > 0) {
      setMeasuredSize({ width, height });
    }
  }, []);
  const moveCamera = (camera: MapCamera) => setMove({ camera: constrainCamera(camera), fitKey });
  return {
    region,
    isMoved: move !== null,
    setSize,
    moveCamera,
    zoomToPoints: (points) => moveCamera(fitCamera(computeBounds(points), size, padding)),
    resetCamera: () => setMove(null),
  };
}
