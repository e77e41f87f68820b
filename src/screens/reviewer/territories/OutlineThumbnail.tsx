import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon as SvgPolygon, Rect } from 'react-native-svg';

import { ICON_TILE_SIZE } from '@components/ui/IconTile';
import { type Polygon, toCoordinates } from '@models/geometry';
import { computeBounds, createProjection, fitCamera } from '@models/mapRegion';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/theme';

const PADDING = { top: 9, right: 9, bottom: 9, left: 9 };

interface OutlineThumbnailProps {
  polygon: Polygon;
  size?: number;
}

export function OutlineThumbnail({
  polygon,
  size = ICON_TILE_SIZE,
}: OutlineThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const frame = { width: size, height: size };
  const ring = polygon.map(toCoordinates);
  const project = createProjection({ ...frame, ...fitCamera(computeBounds(ring), frame, PADDING) });
  return (
    <View aria-hidden>
      <Svg {...frame}>
        <Rect {...frame} rx={radii.input} fill={colors.surfaceVariant} />
        <SvgPolygon
          points={ring
            .map(project)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill={colors.primary}
          fillOpacity={0.3}
          stroke={colors.primaryForeground}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
