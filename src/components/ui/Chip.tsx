import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HIT_SLOP = 6;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant={isSelected ? 'labelSemiBold' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One scrolling line of chips that extends through the screen margin. */
export function ChipBar({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 36,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screenMargin,
    marginVertical: -CHIP_HIT_SLOP,
  },
  barContent: {
    gap: 8,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: CHIP_HIT_SLOP,
  },
}));
