import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, type PathProps } from 'react-native-svg';

import type { MapPolygon, MapPolyline, MapScene, MapStroke } from '@device/map';
import type { Coordinates } from '@models/geometry';
import { createProjection, getMetresPerPixel, type MapRegion } from '@models/mapRegion';

function buildPathData(paths: Coordinates[][], region: MapRegion): string {
  const project = createProjection(region);
  const formatPoint = (position: Coordinates, index: number) => {
    const { x, y } = project(position);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return paths.map((path) => path.map(formatPoint).join('')).join('');
}

function getStrokeProps({ color, width, dashPattern }: MapStroke): PathProps {
  return {
    stroke: color,
    strokeWidth: width,
    strokeDasharray: dashPattern,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

// Memoized because a street network has thousands of points and changes only with the region.
const SvgPolygon = memo(({ rings, fillColor, region }: MapPolygon & { region: MapRegion }) => (
  <Path d={buildPathData(rings, region)} fill={fillColor} fillRule="evenodd" />
));

const SvgPolyline = memo(({ paths, stroke, region }: MapPolyline & { region: MapRegion }) => (
  <Path d={buildPathData(paths, region)} fill="none" {...getStrokeProps(stroke)} />
));

export function SvgShapes({
  region,
  polygons,
  polylines,
  circles,
}: Omit<MapScene, 'markers'> & { region: MapRegion }): ReactNode {
  const project = createProjection(region);
  return (
    <Svg width={region.width} height={region.height} style={StyleSheet.absoluteFill}>
      {polygons.map((polygon) => (
        <SvgPolygon key={polygon.id} region={region} {...polygon} />
      ))}
      {polylines.map((polyline) => (
        <SvgPolyline key={polyline.id} region={region} {...polyline} />
      ))}
      {circles.map(({ id, center, radiusM, fillColor = 'none', stroke }) => (
        <Circle
          key={id}
          cx={project(center).x}
          cy={project(center).y}
          r={radiusM / getMetresPerPixel({ center, zoom: region.zoom })}
          fill={fillColor}
          {...(stroke && getStrokeProps(stroke))}
        />
      ))}
    </Svg>
  );
}
