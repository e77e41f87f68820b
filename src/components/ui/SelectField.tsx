import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  icon: IconComponent;
  value: string | undefined;
  placeholder?: string;
  /** True while the field's picker is open. */
  isActive?: boolean;
  isInvalid?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker instead of the keyboard. */
export function SelectField({
  label,
  icon,
  value,
  placeholder,
  isActive,
  isInvalid,
  trailing,
  onPress,
}: SelectFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Row style={[styles.field, isActive && styles.active, isInvalid && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Icon icon={icon} color="textTertiary" />
          <Text color={value ? 'textPrimary' : 'textTertiary'} style={styles.value}>
            {value ?? placeholder}
          </Text>
        </Touchable>
        {trailing}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingRight: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primaryForeground },
  invalid: { borderColor: colors.error },
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  value: { flex: 1 },
}));
