import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderField } from '@components/providerPicker/ProviderField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { Chip } from '@components/ui/Chip';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column, Row } from '@components/ui/Stack';
import { TextField } from '@components/ui/TextField';
import type { Revisit } from '@models/revisit';
import { MAX_REASON_LENGTH } from '@models/textLimits';
import type { StackParams } from '@navigation/routes';
import { CalendarToggle } from './CalendarToggle';
import { DueTimeField } from './DueTimeField';
import { useRevisitForm } from './useRevisitForm';

interface RevisitFormProps {
  savedRevisit: Revisit | null;
  defaults?: StackParams['RevisitForm'];
}

export function RevisitForm({ savedRevisit, defaults }: RevisitFormProps): ReactNode {
  const { t } = useTranslation('revisits');
  const { form, isSaving, hasUnsavedChanges } = useRevisitForm(savedRevisit, defaults);
  const { values, errors, touched, setFieldValue } = form;
  return (
    <Screen
      header={<ScreenHeader title={t(savedRevisit ? 'form.editTitle' : 'form.addTitle')} />}
      footer={<Button label={t('form.save')} isLoading={isSaving} onPress={form.submitForm} />}
    >
      <Column gap={20}>
        <ProviderField
          label={t('form.provider')}
          providerId={values.providerId}
          error={touched.providerId ? errors.providerId : undefined}
          onChange={(providerId) => setFieldValue('providerId', providerId)}
        />
        <DueTimeField
          value={values.dueAt}
          error={errors.dueAt}
          onChange={(dueAt) => setFieldValue('dueAt', dueAt)}
        />
        <Column gap={10}>
          <TextField
            label={t('form.reason')}
            placeholder={t('form.reasonPlaceholder')}
            maxLength={MAX_REASON_LENGTH}
            enterKeyHint="done"
            {...bindTextField(form, 'reason')}
          />
          <Row gap={8} wraps>
            {t('form.presets', { returnObjects: true }).map((preset) => (
              <Chip
                key={preset}
                label={preset}
                isSelected={values.reason === preset}
                onPress={() => setFieldValue('reason', preset)}
              />
            ))}
          </Row>
        </Column>
        <CalendarToggle
          value={values.isInCalendar}
          onChange={(isInCalendar) => setFieldValue('isInCalendar', isInCalendar)}
        />
      </Column>
      <DiscardChangesGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}
