import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import type { ColorName } from '@theme/colors';
import { createThemedStyles } from '@theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: number | string;
  color?: ColorName;
  onPress?: () => void;
}

/** A row of figures for use inside a RowGroup. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const labelVariant = useIsNarrowWindow() ? 'captionCondensed' : 'caption';
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color, onPress }, index) => {
        const style = [styles.cell, index > 0 && styles.divider];
        const content = (
          <>
            <Text variant="headline" color={color}>
              {value}
            </Text>
            <Text variant={labelVariant} color="textSecondary" align="center">
              {label}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} aria-label={`${label}: ${value}`} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10 },
  cell: { flexGrow: 1, minWidth: 48, minHeight: 48, alignItems: 'center', paddingHorizontal: 2 },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
}));
