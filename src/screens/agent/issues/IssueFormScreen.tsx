import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IssueTypeChips } from '@components/issues/IssueTypeChips';
import { ProviderField } from '@components/providerPicker/ProviderField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { FieldLabel } from '@components/ui/Field';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column } from '@components/ui/Stack';
import { FieldMessage, TextField } from '@components/ui/TextField';
import type { StackScreenProps } from '@navigation/routes';
import { IssuePhotoField } from './IssuePhotoField';
import { useIssueForm } from './useIssueForm';

export function IssueFormScreen({ route }: StackScreenProps<'IssueForm'>): ReactNode {
  const { t } = useTranslation('issues');
  const { form, isSaving, hasUnsavedChanges } = useIssueForm(route.params?.providerId ?? null);

  const submitButton = (
    <Button label={t('form.submit')} icon={Send} isLoading={isSaving} onPress={form.submitForm} />
  );
  return (
    <Screen header={<ScreenHeader title={t('logIssue')} />} footer={submitButton}>
      <Column gap={20}>
        <Column gap={8}>
          <FieldLabel>{t('form.type')}</FieldLabel>
          <IssueTypeChips
            selectedType={form.values.type}
            onSelect={(type) => form.setFieldValue('type', type)}
          />
          <FieldMessage error={form.touched.type ? form.errors.type : undefined} />
        </Column>
        <TextField
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          multiline
          {...bindTextField(form, 'text')}
        />
        <ProviderField
          label={t('form.provider')}
          providerId={form.values.providerId}
          onChange={(providerId) => form.setFieldValue('providerId', providerId)}
        />
        <IssuePhotoField
          photo={form.values.photo}
          onChange={(photo) => form.setFieldValue('photo', photo)}
        />
      </Column>
      <DiscardChangesGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}
