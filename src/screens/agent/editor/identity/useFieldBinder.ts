import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { TextFieldProps } from '@components/ui/TextField';
import {
  IDENTITY_FIELDS,
  IDENTITY_NUMBER_LENGTH,
  type IdentityErrors,
  type IdentityField,
} from '@models/identity';
import { isDobFullyTyped } from '@models/identityInput';
import type { PackageEditor } from '../usePackageEditor';

/** value and onChangeText use the stored form; each field formats it for display. */
export interface IdentityFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** Whether more typing cannot make the value valid, so that its error need not wait for a blur. */
function isTypingFinished(field: IdentityField, value: string): boolean {
  return field === 'dob' ? isDobFullyTyped(value) : value.length > IDENTITY_NUMBER_LENGTH;
}

/**
 * Returns a function that gives a field its value, error and return key.
 * rejectedFields show their error even while empty or focused.
 */
export function useFieldBinder(
  { details, applyEdits }: PackageEditor,
  errors: IdentityErrors,
  rejectedFields: IdentityField[],
): (field: IdentityField) => IdentityFieldProps {
  const { t } = useTranslation('editor');
  const inputsRef = useRef(new Map<IdentityField, TextInput | null>());
  const [focusedField, setFocusedField] = useState<IdentityField | null>(null);

  return (field) => {
    const value = details[field] ?? '';
    const error = errors[field];
    const isEntered = value !== '' && (field !== focusedField || isTypingFinished(field, value));
    const name = t(`identity.names.${field}`);
    const nextField = IDENTITY_FIELDS[IDENTITY_FIELDS.indexOf(field) + 1];
    return {
      ref: (input) => {
        inputsRef.current.set(field, input);
      },
      label: t(`identity.labels.${field}`),
      value,
      error:
        error && (isEntered || rejectedFields.includes(field))
          ? t(`identity.errors.${error}`, { name, length: value.length })
          : undefined,
      onChangeText: (text) => applyEdits({ [field]: text }),
      onFocus: () => setFocusedField(field),
      onBlur: () => setFocusedField((current) => (current === field ? null : current)),
      enterKeyHint: nextField ? 'next' : 'done',
      submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextField && inputsRef.current.get(nextField)?.focus(),
      // The provider's details must not reach the agent's keyboard dictionary or autofill.
      autoCorrect: false,
      autoComplete: 'off',
    };
  };
}
