import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@device/map';
import { MarkerContent } from '@device/svgMap/MarkerContent';
import { fromLatLng, toLatLng } from './mapConversions';

const SNAPSHOT_DELAY_MS = 500;

/** Android copies a tracked marker to a bitmap on every frame, so tracking stops once it is drawn. */
export function NativeMapMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactNode {
  const { position, width, height, anchorY, contentKey = '', label } = marker;
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setDrawnContentKey(contentKey), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: height * (0.5 - anchorY) }}
      zIndex={zIndex}
      tracksViewChanges={drawnContentKey !== contentKey}
      accessibilityLabel={label}
      stopPropagation
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDrag={({ nativeEvent }) => marker.onDrag?.(fromLatLng(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={{ width, height }}>
        <MarkerContent {...marker} onPress={undefined} />
      </View>
    </Marker>
  );
}
