import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { formatDayAndTime } from '@i18n/format';
import type { Revisit } from '@models/revisit';
import {
  getDefaultDueAt,
  isRescheduled,
  listInvalidFields,
  type RevisitFormValues,
} from '@models/revisitForm';
import { MAX_REASON_LENGTH } from '@models/textLimits';
import type { StackParams } from '@navigation/routes';
import { saveRevisit } from '@services/revisits/editRevisit';
import { toEpochMs, toTimestamp } from '@utils/time';

interface RevisitFormState {
  form: FormikProps<RevisitFormValues>;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

/** Edits savedRevisit or, when it is null, a new revisit. Leaves the screen after a save. */
export function useRevisitForm(
  savedRevisit: Revisit | null,
  defaults: StackParams['RevisitForm'],
): RevisitFormState {
  const { t } = useTranslation('revisits');
  const navigation = useNavigation();
  const showToast = useToast();
  const save = useLocalMutation(saveRevisit, {
    onSuccess: ({ revisit, hasCalendarError }) =>
      showToast(
        hasCalendarError
          ? { kind: 'error', message: t('calendar.failed') }
          : { message: t('form.saved', { when: formatDayAndTime(revisit.dueAt) }) },
      ),
  });

  const form = useFormik<RevisitFormValues>({
    initialValues: {
      providerId: savedRevisit?.providerId ?? defaults?.providerId ?? null,
      dueAt: toEpochMs(savedRevisit?.dueAt ?? getDefaultDueAt(Date.now(), defaults?.dayIndex)),
      reason: savedRevisit?.reason ?? defaults?.reason?.slice(0, MAX_REASON_LENGTH) ?? '',
      isInCalendar: savedRevisit?.isInCalendar ?? false,
    },
    validate: (values) =>
      Object.fromEntries(
        listInvalidFields(values, savedRevisit, Date.now()).map((name) => [
          name,
          t(`form.errors.${name}`),
        ]),
      ),
    onSubmit(values) {
      if (values.providerId) {
        save.mutate({
          ...values,
          id: savedRevisit?.id,
          providerId: values.providerId,
          dueAt: toTimestamp(values.dueAt),
          done: savedRevisit?.done && !isRescheduled(values, savedRevisit),
        });
      }
    },
  });

  useEffect(() => {
    if (save.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, save.isSuccess]);

  return { form, isSaving: save.isPending, hasUnsavedChanges: form.dirty && !save.isSuccess };
}
