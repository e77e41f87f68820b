import type { FormikProps } from 'formik';
import { type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { bindTextField } from '@components/ui/bindTextField';
import { Chip } from '@components/ui/Chip';
import { TextField } from '@components/ui/TextField';
import { suggestPhoneCorrection } from '@models/phone';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, type ProviderFormValues } from '@models/providerForm';

interface ContactFieldsProps {
  form: FormikProps<ProviderFormValues>;
  isPhoneOptional: boolean;
}

function bindNextField(nextRef: RefObject<TextInput | null>): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
}

// Autocorrect would replace Nigerian names with English words.
const NAME_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
};

export function ContactFields({ form, isPhoneOptional }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation('providers');
  const contactNameRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  const correctedPhone = suggestPhoneCorrection(form.values.phone);
  const correctionChip = correctedPhone !== null && (
    <Chip
      role="button"
      label={t('form.correctPhone')}
      isSelected
      onPress={() => form.setFieldValue('phone', correctedPhone)}
    />
  );
  return (
    <>
      <TextField
        {...bindTextField(form, 'businessName')}
        {...bindNextField(contactNameRef)}
        {...NAME_INPUT_PROPS}
        label={t('form.businessName')}
        placeholder={t('form.businessNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        {...bindTextField(form, 'contactName')}
        {...bindNextField(phoneRef)}
        {...NAME_INPUT_PROPS}
        ref={contactNameRef}
        label={t('form.contactName')}
        placeholder={t('form.contactNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        {...bindTextField(form, 'phone')}
        {...bindNextField(addressRef)}
        ref={phoneRef}
        label={t('form.phone')}
        placeholder={t('form.phonePlaceholder')}
        hint={isPhoneOptional ? t('form.phoneOptionalHint') : undefined}
        inputMode="tel"
        autoComplete="off"
        trailing={correctionChip}
      />
      <TextField
        {...bindTextField(form, 'address')}
        {...NAME_INPUT_PROPS}
        ref={addressRef}
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        maxLength={MAX_ADDRESS_LENGTH}
        enterKeyHint="done"
      />
    </>
  );
}
