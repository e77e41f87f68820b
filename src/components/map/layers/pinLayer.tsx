import { buildLabel } from '@components/map/labels';
import type { MapPin } from '@components/map/mapContent';
import { ClusterGlyph } from '@components/map/MarkerGlyphs';
import { PinGlyph } from '@components/map/PinGlyph';
import type { MapMarker } from '@device/map';
import { i18n } from '@i18n/i18n';
import type { Cluster } from '@models/clustering';
import type { Coordinates } from '@models/geometry';
import { MIN_TOUCH_TARGET } from '@theme/layout';
import type { MapLayer } from './mapLayer';

const TOUCH_TARGET = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };

function buildPinMarker(pin: MapPin): MapMarker {
  const { id, position, name, onPress, onDragEnd } = pin;
  return {
    ...TOUCH_TARGET,
    id,
    position,
    anchorY: 1,
    content: <PinGlyph pin={pin} />,
    contentKey: [pin.status, pin.color, pin.number, pin.isSelected].join(),
    label: name,
    onPress,
    onDragEnd,
  };
}

function buildClusterMarker(
  { position, items }: Cluster<MapPin>,
  onExpand: (positions: Coordinates[]) => void,
): MapMarker {
  // Among numbered pins, a count without a unit would read as a stop's number.
  const unit = items[0].number === undefined ? undefined : i18n.t('map:stops');
  return {
    ...TOUCH_TARGET,
    id: `cluster/${items[0].id}`,
    position,
    anchorY: 0.65,
    content: <ClusterGlyph count={items.length} unit={unit} />,
    contentKey: String(items.length),
    label: i18n.t('map:cluster', { count: items.length }),
    onPress: () => onExpand(items.map((pin) => pin.position)),
  };
}

export function buildPinLayer(pins: MapPin[]): MapLayer {
  return {
    markers: pins.map(buildPinMarker),
    labels: pins
      .filter((pin) => pin.hasLabel)
      .map(({ id, position, name, isSelected }) =>
        buildLabel({ id, position, text: name, isPill: isSelected, isBelowPosition: true }),
      ),
  };
}

export function buildClusterLayers(
  clusters: Cluster<MapPin>[],
  onExpand: (positions: Coordinates[]) => void,
): MapLayer[] {
  const singlePins = clusters.flatMap(({ items }) => (items.length === 1 ? items : []));
  const markers = clusters
    .filter(({ items }) => items.length > 1)
    .map((cluster) => buildClusterMarker(cluster, onExpand));
  return [buildPinLayer(singlePins), { markers }];
}
