import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/ui/Button';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { FieldMessage } from '@components/ui/TextField';
import type { Provider } from '@models/provider';
import { isPhoneOptional } from '@models/providerForm';
import { CategoriesField } from './CategoriesField';
import { ContactFields } from './ContactFields';
import { PinField } from './PinField';
import { SaveWarningsSheet } from './SaveWarningsSheet';
import { useProviderForm } from './useProviderForm';

/** Adds a provider when provider is null. */
export function ProviderForm({ provider }: { provider: Provider | null }): ReactNode {
  const { t } = useTranslation('providers');
  const { form, hasUnsavedChanges, isSaving, warnings, dismissWarnings, confirmSave } =
    useProviderForm(provider);
  const submitForm = () => {
    Keyboard.dismiss();
    void form.submitForm();
  };
  // The pin is the last field and can be scrolled out of view, so its error shows in the footer.
  const footer = (
    <>
      {form.submitCount > 0 && <FieldMessage error={form.errors.pin} />}
      <Button
        label={t(provider ? 'form.update' : 'form.add')}
        onPress={submitForm}
        isLoading={isSaving}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t(provider ? 'form.editTitle' : 'form.addTitle')} />}
      footer={footer}
    >
      <ContactFields form={form} isPhoneOptional={isPhoneOptional(provider)} />
      <CategoriesField
        categoryIds={form.values.categoryIds}
        onChange={(categoryIds) => form.setFieldValue('categoryIds', categoryIds)}
      />
      <PinField pin={form.values.pin} onChange={(pin) => form.setFieldValue('pin', pin)} />
      {warnings && (
        <SaveWarningsSheet warnings={warnings} onConfirm={confirmSave} onClose={dismissWarnings} />
      )}
      <DiscardChangesGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}
