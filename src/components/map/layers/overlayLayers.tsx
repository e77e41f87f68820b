import { buildLabel } from '@components/map/labels';
import type { CheckInPoint, DevicePosition, MapLine, MapRing } from '@components/map/mapContent';
import { CheckInGlyph, DeviceGlyph } from '@components/map/MarkerGlyphs';
import type { MapStroke } from '@device/map';
import { offsetCoordinates, type Polygon, toCoordinates } from '@models/geometry';
import { computeBounds, getBoundsCenter } from '@models/mapRegion';
import type { Colors } from '@theme/colors';
import type { MapColors } from '@theme/mapStyle';
import type { MapLayer } from './mapLayer';

const DOT_FRAME = { width: 28, height: 24, anchorY: 0.5 };
// Closer up the territory fills the view, and a tint would only dull the map.
const MAX_TINTED_ZOOM = 14.5;
// The distance from a ring's centre to its label, as a fraction of the radius.
const RING_LABEL_OFFSET = 0.72;

export function buildOutlineLayer(
  id: string,
  polygon: Polygon,
  fillColor: string,
  stroke: MapStroke,
): MapLayer {
  const ring = polygon.map(toCoordinates);
  return {
    polygons: [{ id, rings: [ring], fillColor }],
    polylines: [{ id, paths: [[...ring, ...ring.slice(0, 1)]], stroke }],
  };
}

export function buildTerritoryLayer(polygon: Polygon, zoom: number, colors: Colors): MapLayer {
  const fillColor = zoom < MAX_TINTED_ZOOM ? `${colors.primary}12` : 'transparent';
  const stroke = { color: colors.primaryForeground, width: 1.5 };
  return buildOutlineLayer('territory', polygon, fillColor, stroke);
}

export function buildRingLayer(
  { center, radiusM, label, isLabelAtTop }: MapRing,
  id: string,
  colors: Colors,
): MapLayer {
  const position = offsetCoordinates(
    center,
    (isLabelAtTop ? 1 : -1) * RING_LABEL_OFFSET * radiusM,
    0,
  );
  return {
    circles: [
      {
        id,
        center,
        radiusM,
        fillColor: `${colors.primary}29`,
        stroke: { color: colors.primaryForeground, width: 1.5, dashPattern: [4, 5] },
      },
    ],
    labels: label ? [buildLabel({ id, position, text: label, color: 'primaryForeground' })] : [],
  };
}

export function buildLineLayer(
  { points, color = 'primaryForeground', label }: MapLine,
  id: string,
  colors: Colors,
): MapLayer {
  const position = getBoundsCenter(computeBounds(points));
  return {
    polylines: [
      { id, paths: [points], stroke: { color: colors[color], width: 2.5, dashPattern: [2, 7] } },
    ],
    labels: label ? [buildLabel({ id, position, text: label, isPill: true })] : [],
  };
}

export function buildCheckInLayer(checkIns: CheckInPoint[]): MapLayer {
  return {
    markers: checkIns.map((checkIn) => ({
      ...DOT_FRAME,
      id: `checkIn/${checkIn.id}`,
      position: checkIn,
      content: <CheckInGlyph isFlagged={checkIn.flagged} />,
    })),
  };
}

export function buildDeviceLayer(device: DevicePosition, colors: MapColors): MapLayer {
  return {
    circles: [
      { id: 'device', center: device, radiusM: device.accuracyM, fillColor: `${colors.device}33` },
    ],
    markers: [{ ...DOT_FRAME, id: 'device', position: device, content: <DeviceGlyph /> }],
  };
}
