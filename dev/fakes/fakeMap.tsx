import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { MapAdapters, MapRendererProps } from '@device/map';
import { MarkerContent } from '@device/svgMap/MarkerContent';
import { encodePath } from '@models/polyline';
import type { TilePackManifest } from '@models/tilePack';

const MAP_SIZE = { width: 360, height: 480 };

const MANIFEST: TilePackManifest = {
  attribution: 'Test map',
  maxOverviewZoom: 9,
  imageTileKeys: [],
  vectorTileKeys: [],
  townNames: ['Kano'],
  townPositions: encodePath([{ lat: 12, lng: 8.52 }]),
};

/**
 * Renders only the markers. fireEvent finds a handler on an ancestor, so a test taps the map with
 * `fireEvent.press(screen.getByTestId('map'), coordinates)` and moves a marker with
 * `fireEvent(marker, 'dragEnd', coordinates)`.
 */
function FakeMapRenderer({ markers, onResize }: MapRendererProps): ReactNode {
  useEffect(() => onResize(MAP_SIZE), [onResize]);
  return (
    <View testID="map">
      {markers.map((marker) => (
        <MarkerContent key={marker.id} {...marker} />
      ))}
    </View>
  );
}

export const fakeMap: MapAdapters = {
  Renderer: FakeMapRenderer,
  tileFiles: { getImageUri: (path) => path, readText: async () => JSON.stringify(MANIFEST) },
};
