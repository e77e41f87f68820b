import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@components/ui/Text';
import { radii } from '@theme/layout';
import { mapColors } from '@theme/mapStyle';
import { createThemedStyles, useTheme } from '@theme/theme';

interface ClusterGlyphProps {
  count: number;
  /** Shown below count. */
  unit?: string;
}

export function ClusterGlyph({ count, unit }: ClusterGlyphProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cluster, unit !== undefined && styles.clusterWithUnit]}>
      <Text variant="labelSemiBold" allowFontScaling={false}>
        {count}
      </Text>
      {unit !== undefined && (
        <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

export function DeviceGlyph(): ReactNode {
  const styles = useStyles();
  const { device, deviceOutline } = mapColors[useTheme().name];
  return <View style={[styles.device, { backgroundColor: device, borderColor: deviceOutline }]} />;
}

/** A dot, or a diamond when flagged, so that the two differ by more than colour. */
export function CheckInGlyph({ isFlagged }: { isFlagged: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.checkIn, isFlagged && styles.flagged]} />;
}

const useStyles = createThemedStyles((colors) => ({
  cluster: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  clusterWithUnit: { height: 38, borderRadius: radii.input },
  unit: { marginTop: -4 },
  device: { width: 18, height: 18, borderRadius: radii.pill, borderWidth: 3 },
  checkIn: {
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
  flagged: { borderRadius: 2, backgroundColor: colors.warning, transform: [{ rotate: '45deg' }] },
}));
