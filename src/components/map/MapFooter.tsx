import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatRoundDistance } from '@i18n/format';
import { getMetresPerPixel, getRoundDistanceM, type MapCamera } from '@models/mapRegion';
import { mapColors } from '@theme/mapStyle';
import { createThemedStyles, useTheme } from '@theme/theme';
import { MAX_CELL_SIZE } from './layers/gridLayer';

export const FOOTER_HEIGHT = 28;

interface MapFooterProps {
  camera: MapCamera;
  attribution?: string;
}

/** The scale bar and the credit for the map data. */
export function MapFooter({ camera, attribution }: MapFooterProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = `${mapColors[useTheme().name].land}CC`;
  const distanceM = getRoundDistanceM(camera, MAX_CELL_SIZE);
  return (
    <Row gap={8} align="flex-end" justify="space-between" style={styles.footer}>
      <View aria-hidden>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {formatRoundDistance(distanceM)}
        </Text>
        <View style={[styles.scaleBar, { width: distanceM / getMetresPerPixel(camera) }]} />
      </View>
      <Text
        variant="caption"
        color="textTertiary"
        align="right"
        allowFontScaling={false}
        style={[styles.attribution, { backgroundColor }]}
      >
        {attribution}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { position: 'absolute', left: 12, right: 12, bottom: 7, pointerEvents: 'none' },
  scaleBar: {
    height: 5,
    marginBottom: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
  attribution: { flexShrink: 1, borderRadius: 4 },
}));
