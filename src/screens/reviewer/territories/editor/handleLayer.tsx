import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapLayer } from '@components/map/layers/mapLayer';
import { Icon } from '@components/ui/Icon';
import type { MapMarker } from '@device/map';
import { i18n } from '@i18n/i18n';
import {
  computeHaversineDistanceM,
  type Coordinates,
  getMidpoint,
  listEdges,
  type Polygon,
  toCoordinates,
  type Vertex,
} from '@models/geometry';
import { getMetresPerPixel, type MapRegion } from '@models/mapRegion';
import { MIN_VERTEX_COUNT } from '@models/outline';
import { type OutlineAction, type OutlineDraft, snapToCorner } from '@models/outlineEditor';
import { MIN_TOUCH_TARGET, radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const HANDLE_FRAME = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, anchorY: 0.5 };

type Dispatch = (action: OutlineAction) => void;

function VertexHandle({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.handle, styles.vertex, isSelected && styles.selected]} />;
}

function MidpointHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <Icon icon={Plus} size={12} color="primaryForeground" />
    </View>
  );
}

/** A side has a handle for splitting it if there is room between the handles at its ends. */
function buildMidpointHandles(
  polygon: Polygon,
  dispatch: Dispatch,
  region: MapRegion,
): MapMarker[] {
  const minLengthM = 2 * MIN_TOUCH_TARGET * getMetresPerPixel(region);
  const edges = polygon.length >= MIN_VERTEX_COUNT ? listEdges(polygon) : [];
  return edges.flatMap((edge, index) => {
    const [start, end] = [toCoordinates(edge[0]), toCoordinates(edge[1])];
    if (computeHaversineDistanceM(start, end) < minLengthM) {
      return [];
    }
    const position = getMidpoint(start, end);
    return {
      ...HANDLE_FRAME,
      id: `midpoint/${index}`,
      position,
      content: <MidpointHandle />,
      label: i18n.t('territories:editor.addPoint', { number: index + 1 }),
      onPress: () =>
        dispatch({ type: 'insert', index: index + 1, vertex: [position.lat, position.lng] }),
    };
  });
}

export function buildHandleLayer(
  { polygon, selectedIndex }: OutlineDraft,
  dispatch: Dispatch,
  snapCorners: Vertex[],
  region: MapRegion,
): MapLayer {
  const snapPosition = (position: Coordinates) => snapToCorner(position, snapCorners, region.zoom);
  const vertexHandles = polygon.map((vertex, index): MapMarker => ({
    ...HANDLE_FRAME,
    id: `vertex/${index}`,
    position: toCoordinates(vertex),
    content: <VertexHandle isSelected={index === selectedIndex} />,
    contentKey: String(index === selectedIndex),
    label: i18n.t('territories:editor.point', { number: index + 1 }),
    onPress: () => dispatch({ type: 'select', index }),
    onDrag: (position) => dispatch({ type: 'drag', index, vertex: snapPosition(position) }),
    onDragEnd: (position) => dispatch({ type: 'drop', index, vertex: snapPosition(position) }),
  }));
  return { markers: [...buildMidpointHandles(polygon, dispatch, region), ...vertexHandles] };
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  vertex: { width: 20, height: 20, borderWidth: 3, borderColor: colors.primaryForeground },
  selected: {
    width: 26,
    height: 26,
    borderColor: colors.textPrimary,
    backgroundColor: colors.primary,
  },
}));
