import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT } from '@theme/layout';
import { FIELD_PADDING, FieldFrame, FieldLabel } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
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
  // The keyboard of another field would stay open and cover the picker.
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Column gap={6}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <FieldFrame isActive={isActive} isInvalid={isInvalid}>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Icon icon={icon} color="textTertiary" />
          <Text color={value ? 'textPrimary' : 'textTertiary'} style={styles.value}>
            {value ?? placeholder}
          </Text>
        </Touchable>
        {trailing}
      </FieldFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginLeft: -FIELD_PADDING,
    paddingLeft: FIELD_PADDING,
    paddingVertical: 8,
  },
  value: { flex: 1 },
});
