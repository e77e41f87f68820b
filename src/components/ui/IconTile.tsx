import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '@theme/colors';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';

export const ICON_TILE_SIZE = 44;

interface IconTileProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  icon,
  color = 'textSecondary',
  size = ICON_TILE_SIZE,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colors[color]) }]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
