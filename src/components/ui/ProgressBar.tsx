import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@theme/colors';
import { radii } from '@theme/layout';
import { createThemedStyles, useTheme } from '@theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorName;
  /** Drawn behind fraction in the `info` colour. */
  secondaryFraction?: number;
}

const toPercent = (fraction: number) => Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  secondaryFraction = 0,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(fraction)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${toPercent(secondaryFraction)}%`, backgroundColor: colors.info },
        ]}
      />
      <View
        style={[styles.fill, { width: `${toPercent(fraction)}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { position: 'absolute', height: '100%', borderRadius: radii.pill },
}));
