import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { FieldLabel } from '@components/ui/Field';
import { Column, Row } from '@components/ui/Stack';
import { TextField } from '@components/ui/TextField';
import { formatCacNumber } from '@models/identity';
import { CAC_PREFIXES, type CacPrefix, parseCacInput } from '@models/identityInput';
import type { IdentityFieldProps } from './useFieldBinder';

export function CacNumberField({
  value,
  onChangeText,
  ...fieldProps
}: IdentityFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const stored = parseCacInput(value);
  // A prefix without digits is not stored, because the number is optional.
  const [selectedPrefix, setSelectedPrefix] = useState(stored.prefix);

  const changeNumber = (prefix: CacPrefix | null, digits: string) => {
    setSelectedPrefix(prefix);
    onChangeText(digits && `${prefix ?? ''}${digits}`);
  };
  const changeText = (text: string) => {
    const { prefix, digits } = parseCacInput(text);
    changeNumber(prefix ?? selectedPrefix, digits);
  };

  return (
    <Column gap={6}>
      <Row align="flex-end">
        <Column fills>
          <FieldLabel aria-hidden>{fieldProps.label}</FieldLabel>
        </Column>
        <Row role="radiogroup" aria-label={t('identity.cacType')} gap={8}>
          {CAC_PREFIXES.map((prefix) => (
            <Chip
              key={prefix}
              label={prefix}
              isSelected={prefix === selectedPrefix}
              onPress={() => changeNumber(prefix, stored.digits)}
            />
          ))}
        </Row>
      </Row>
      <TextField
        {...fieldProps}
        isLabelHidden
        value={formatCacNumber(value)}
        onChangeText={changeText}
        hint={stored.prefix ? undefined : t('identity.hints.cacNumber')}
        maxLength={24}
        inputMode="numeric"
        isMonospace
      />
    </Column>
  );
}
