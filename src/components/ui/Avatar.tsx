import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint } from '@theme/colors';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { ICON_TILE_SIZE } from './IconTile';
import { Text } from './Text';

/** A person's initials. */
export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const initials = name
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('');
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodySemiBold" color="primaryForeground" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.primaryForeground),
  },
}));
