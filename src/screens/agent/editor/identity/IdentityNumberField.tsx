import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/ui/Text';
import { TextField } from '@components/ui/TextField';
import {
  groupIdentityDigits,
  IDENTITY_NUMBER_LENGTH,
  isValidIdentityNumber,
  maskIdentityNumber,
} from '@models/identity';
import { extractDigits } from '@models/identityInput';
import type { IdentityFieldProps } from './useFieldBinder';

// Extra digits are kept and reported, because dropping them would hide a doubled digit.
const MAX_TYPED_DIGIT_COUNT = 15;

/** A BVN or a NIN. Once complete and left, it is masked and can only be entered again. */
export function IdentityNumberField({
  value,
  hint,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...fieldProps
}: IdentityFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  // Null unless the field is focused. previousNumber stays stored while digits is empty.
  const [entry, setEntry] = useState<{ digits: string; previousNumber: string } | null>(null);
  const isComplete = isValidIdentityNumber(value);
  const previousNumber = entry?.previousNumber ?? '';
  const visibleDigits = entry?.digits ?? (isComplete ? '' : value);

  const startEntry = () => {
    setEntry({ digits: visibleDigits, previousNumber: isComplete ? value : '' });
    onFocus();
  };
  const changeDigits = (text: string) => {
    const digits = extractDigits(text).slice(0, MAX_TYPED_DIGIT_COUNT);
    setEntry({ digits, previousNumber });
    onChangeText(digits || previousNumber);
  };
  const endEntry = () => {
    setEntry(null);
    onBlur();
  };

  const isMasked = isComplete && !entry;
  const entryHint = previousNumber && !visibleDigits ? t('identity.hints.reenter') : hint;
  const counter = (
    <Text variant="label" color={isValidIdentityNumber(visibleDigits) ? 'success' : 'textTertiary'}>
      {`${visibleDigits.length}/${IDENTITY_NUMBER_LENGTH}`}
    </Text>
  );
  return (
    <TextField
      {...fieldProps}
      value={isMasked ? maskIdentityNumber(value) : groupIdentityDigits(visibleDigits)}
      placeholder={previousNumber && maskIdentityNumber(previousNumber)}
      hint={isMasked ? undefined : entryHint}
      trailing={isMasked ? trailing : counter}
      onFocus={startEntry}
      onChangeText={changeDigits}
      onBlur={endEntry}
      inputMode="numeric"
      isMonospace
    />
  );
}
