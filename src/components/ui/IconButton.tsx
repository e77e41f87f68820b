import type { ReactNode } from 'react';

import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isHighlighted,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={2}
      style={[styles.button, isHighlighted && styles.highlighted, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={isHighlighted ? 'onPrimary' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
