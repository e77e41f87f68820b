import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT } from '@theme/layout';
import { createThemedStyles, useTheme } from '@theme/theme';
import { fonts } from '@theme/typography';
import { FIELD_PADDING, FieldFrame, FieldLabel } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  isMonospace?: boolean;
  /** A multiline field starts one line high instead of three. Both grow with their text. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  isMonospace,
  isCompact,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={6}>
      {!isLabelHidden && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <FieldFrame isActive={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon icon={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textTertiary}
          selectionColor={theme.colors.primary}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && styles.multiline,
            inputProps.multiline && !isCompact && styles.tall,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({ error, hint }: Pick<TextFieldProps, 'error' | 'hint'>): ReactNode {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="bodySmall" color="error">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="bodySmall" color="textTertiary">
      {hint}
    </Text>
  ) : null;
}

interface FieldButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** An icon button for the `trailing` slot. */
export function FieldButton({ icon, label, onPress }: FieldButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.textPrimary,
  },
  monospace: { fontFamily: fonts.monospace, fontSize: 16 },
  multiline: { paddingVertical: 15, textAlignVertical: 'top' },
  tall: { minHeight: 96 },
  button: { padding: FIELD_PADDING, marginHorizontal: -FIELD_PADDING },
}));
