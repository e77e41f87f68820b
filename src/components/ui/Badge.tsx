import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getOpaqueTint } from '@theme/colors';
import { radii } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A status is an icon and a word, never a colour alone. */
export interface StatusAppearance {
  icon: IconComponent;
  color: ColorName;
}

export function Badge({ icon, color, label }: StatusAppearance & { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={4}
      style={[styles.badge, { backgroundColor: getOpaqueTint(colors[color], colors.surface) }]}
    >
      <Icon icon={icon} color={color} size={13} />
      <Text variant="captionSemiBold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: radii.pill },
});
