import { type ReactNode, useContext } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, getTint } from '@theme/colors';
import { CONTROL_HEIGHT, radii } from '@theme/layout';
import { createThemedStyles, useTheme } from '@theme/theme';
import { NarrowButtonRowContext } from './ButtonRow';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  destructive: 'error',
  link: 'primaryForeground',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a ButtonRow with its siblings. */
  fills?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  fills,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isInNarrowRow = useContext(NarrowButtonRowContext);
  const color = isDisabled ? 'textTertiary' : LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={isCompact ? 2 : 0}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'link' && styles.disabled,
        fills && styles.fill,
        fills && variant === 'primary' && !isInNarrowRow && styles.primaryFill,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isInNarrowRow && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'bodySemiBold' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  destructive: { backgroundColor: getTint(colors.error) },
  link: {},
  compact: { minHeight: 44, paddingHorizontal: 16, borderRadius: radii.input },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: 'transparent' },
  fill: { flexGrow: 1, flexShrink: 1 },
  // A short label such as Next must not make the primary action the smaller button.
  primaryFill: { minWidth: '46%' },
  label: { flexShrink: 1 },
}));
