import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsShortWindow } from '@hooks/useBreakpoints';
import { type ColorName, getOpaqueTint } from '@theme/colors';
import { spacing } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 148;
const COMPACT_ILLUSTRATION_SIZE = 88;
const ICON_SIZE_RATIO = 0.27;

interface EmptyStateProps {
  icon: IconComponent;
  color?: ColorName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  color = 'primaryForeground',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsShortWindow();
  const size = isCompact ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  return (
    <Column
      gap={isCompact ? 8 : spacing.gap}
      align="center"
      justify="center"
      style={[styles.container, !isCompact && styles.padded]}
    >
      <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="0 0 160 160" style={StyleSheet.absoluteFill}>
          <Circle cx={80} cy={80} r={73} fill="none" stroke={colors.border} />
          <Circle
            cx={80}
            cy={80}
            r={49}
            fill={getOpaqueTint(colors[color], colors.surface)}
            stroke={colors[color]}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
          <Circle cx={18} cy={42} r={5} fill={colors.border} />
          <Circle cx={148} cy={106} r={7} fill={colors.border} />
        </Svg>
        <Icon icon={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" isCompact {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 8 },
  padded: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 16 },
  action: { marginTop: 4 },
  illustration: { alignItems: 'center', justifyContent: 'center' },
});
