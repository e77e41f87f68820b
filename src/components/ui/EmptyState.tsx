import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, getTint } from '@theme/colors';
import { useTheme } from '@theme/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 148;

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
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg
          width={ILLUSTRATION_SIZE}
          height={ILLUSTRATION_SIZE}
          viewBox="0 0 160 160"
          style={StyleSheet.absoluteFill}
        >
          <Circle cx={80} cy={80} r={73} fill="none" stroke={colors.border} />
          <Circle
            cx={80}
            cy={80}
            r={49}
            fill={getTint(colors[color])}
            stroke={colors[color]}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
          <Circle cx={18} cy={42} r={5} fill={colors.border} />
          <Circle cx={148} cy={106} r={7} fill={colors.border} />
        </Svg>
        <Icon icon={icon} color={color} size={38} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" isCompact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 16 },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
