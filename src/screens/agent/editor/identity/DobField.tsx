import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/ui/Text';
import { TextField } from '@components/ui/TextField';
import { useNow } from '@hooks/useNow';
import { computeAge, formatDob } from '@models/identity';
import { formatDobInput, parseDobInput } from '@models/identityInput';
import { joinDetails } from '@utils/text';
import type { IdentityFieldProps } from './useFieldBinder';

/** Echoes the month's name and the age, which exposes a swapped day and month or a wrong year. */
export function DobField({ value, onChangeText, ...fieldProps }: IdentityFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const age = computeAge(value, useNow());
  const summary = age !== null && age > 0 && (
    <Text variant="bodySmall" color="textSecondary">
      {joinDetails(formatDob(value, 'd MMM'), t('identity.age', { age }))}
    </Text>
  );
  return (
    <TextField
      {...fieldProps}
      value={formatDobInput(value)}
      onChangeText={(text) => onChangeText(parseDobInput(text))}
      placeholder={t('identity.dobPlaceholder')}
      trailing={summary}
      inputMode="numeric"
      isMonospace
    />
  );
}
