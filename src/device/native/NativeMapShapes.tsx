import { memo, type ReactNode } from 'react';
import { Circle, type MapCircleProps, Polygon, Polyline } from 'react-native-maps';

import type { MapPolygon, MapPolyline, MapScene, MapStroke } from '@device/map';
import { toLatLng } from './mapConversions';

export const Z_INDEXES = { land: 0, tiles: 1, polygons: 2, polylines: 1000, circles: 2000 };
// Each path is a native view. Streets are ordered longest first, so only short ones are dropped.
const MAX_PATH_COUNT = 600;
const NO_STROKE: MapStroke = { color: 'transparent', width: 0 };

function getStrokeProps({
  color,
  width,
  dashPattern,
}: MapStroke): Pick<MapCircleProps, 'strokeColor' | 'strokeWidth' | 'lineDashPattern'> {
  return { strokeColor: color, strokeWidth: width, lineDashPattern: dashPattern };
}

export const NativePolygon = memo(
  ({ rings, fillColor, zIndex }: Omit<MapPolygon, 'id'> & { zIndex: number }) => {
    const [outerRing = [], ...holes] = rings.map((ring) => ring.map(toLatLng));
    return (
      <Polygon
        coordinates={outerRing}
        holes={holes}
        fillColor={fillColor}
        zIndex={zIndex}
        {...getStrokeProps(NO_STROKE)}
      />
    );
  },
);

const NativePolyline = memo(({ paths, stroke, zIndex }: MapPolyline & { zIndex: number }) =>
  paths
    .filter((path) => path.length > 1)
    .slice(0, MAX_PATH_COUNT)
    .map((path, index) => (
      <Polyline
        key={index}
        coordinates={path.map(toLatLng)}
        zIndex={zIndex}
        {...getStrokeProps(stroke)}
      />
    )),
);

export function NativeMapShapes({ polygons, polylines, circles }: MapScene): ReactNode {
  // Android throws on a polygon without points.
  const drawablePolygons = polygons.filter(({ rings }) => (rings[0]?.length ?? 0) > 2);
  return (
    <>
      {drawablePolygons.map((polygon, index) => (
        <NativePolygon key={polygon.id} zIndex={Z_INDEXES.polygons + index} {...polygon} />
      ))}
      {polylines.map((polyline, index) => (
        <NativePolyline key={polyline.id} zIndex={Z_INDEXES.polylines + index} {...polyline} />
      ))}
      {circles.map(({ id, center, radiusM, fillColor = 'transparent', stroke = NO_STROKE }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={fillColor}
          zIndex={Z_INDEXES.circles}
          {...getStrokeProps(stroke)}
        />
      ))}
    </>
  );
}
