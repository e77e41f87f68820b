import type { MapMarker } from '@device/map';
import type { Size } from '@models/dimensions';
import { createProjection, type EdgePadding, type MapRegion } from '@models/mapRegion';

// A marker is larger than what it shows, and this much of each side may be overlapped.
const MARKER_MARGIN = { x: 6, y: 2 };

/** Where labels can go: inside insets, except for the bottom right corner of controlsSize. */
export interface LabelArea {
  insets: EdgePadding;
  controlsSize: Size;
}

type Box = Record<'left' | 'top' | 'right' | 'bottom', number>;

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top
  );
}

/** Keeps each label that is wholly in the area and overlaps neither a marker nor an earlier label. */
export function selectLabels(
  labels: MapMarker[],
  markers: MapMarker[],
  region: MapRegion,
  { insets, controlsSize }: LabelArea,
): MapMarker[] {
  const project = createProjection(region);
  const getBox = ({ position, width, height, anchorY }: MapMarker): Box => {
    const { x, y } = project(position);
    return {
      left: x - width / 2 + MARKER_MARGIN.x,
      right: x + width / 2 - MARKER_MARGIN.x,
      top: y - height * anchorY + MARKER_MARGIN.y,
      bottom: y + height * (1 - anchorY) - MARKER_MARGIN.y,
    };
  };
  const [right, bottom] = [region.width - insets.right, region.height - insets.bottom];
  const controlsBox = {
    left: right - controlsSize.width,
    top: bottom - controlsSize.height,
    right,
    bottom,
  };
  const occupiedBoxes = [controlsBox, ...markers.map(getBox)];
  return labels.filter((label) => {
    const box = getBox(label);
    const isInArea =
      box.left >= insets.left &&
      box.top >= insets.top &&
      box.right <= right &&
      box.bottom <= bottom;
    const isShown = isInArea && !occupiedBoxes.some((other) => doBoxesOverlap(box, other));
    if (isShown) {
      occupiedBoxes.push(box);
    }
    return isShown;
  });
}
