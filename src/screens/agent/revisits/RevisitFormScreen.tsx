import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderField } from '@components/providerPicker/ProviderField';
import { bindTextField } from '@components/ui/bindTextField';
import { Button } from '@components/ui/Button';
import { Chip } from '@components/ui/Chip';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { Column, Row } from '@components/ui/Stack';
import { TextField } from '@components/ui/TextField';
import { useRevisit } from '@hooks/queries/useRevisits';
import { MAX_REASON_LENGTH, type Revisit } from '@models/revisit';
import type { StackParams, StackScreenProps } from '@navigation/routes';
import { CalendarToggle } from './CalendarToggle';
import { DueTimeField } from './DueTimeField';
import { useRevisitForm } from './useRevisitForm';

export function RevisitFormScreen({
  route: { params },
}: StackScreenProps<'RevisitForm'>): ReactNode {
  return params?.revisitId ? (
    <SavedRevisitLoader revisitId={params.revisitId} />
  ) : (
    <RevisitForm savedRevisit={null} defaults={params} />
  );
}

function SavedRevisitLoader({ revisitId }: { revisitId: string }): ReactNode {
  const { t } = useTranslation('revisits');
  const revisitQuery = useRevisit(revisitId);
  if (revisitQuery.data) {
    return <RevisitForm savedRevisit={revisitQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
      <QueryView query={revisitQuery}>
        {() => (
          <EmptyState
            icon={CalendarOff}
            color="textSecondary"
            title={t('form.missingTitle')}
            message={t('form.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface RevisitFormProps {
  savedRevisit: Revisit | null;
  defaults?: StackParams['RevisitForm'];
}

function RevisitForm({ savedRevisit, defaults }: RevisitFormProps): ReactNode {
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
