import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { ReasonPresets } from '@components/domain/ReasonPresets';
import { bindTextField } from '@components/ui/bindTextField';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { TextField } from '@components/ui/TextField';
import { MAX_REASON_LENGTH } from '@models/textLimits';

const PRESETS = ['legalDuty', 'withdrawn', 'mistake'] as const;

interface DeclineRequestSheetProps {
  isOpen: boolean;
  isSaving: boolean;
  error: Error | null;
  onClose: () => void;
  onDecline: (reason: string) => void;
}

/** The reason outlives a dismissal of the sheet and a failed request. */
export function DeclineRequestSheet({
  isSaving,
  error,
  onDecline,
  ...sheetProps
}: DeclineRequestSheetProps): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'decline' });
  const form = useFormik({
    initialValues: { reason: '' },
    validate: ({ reason }) => (reason.trim() === '' ? { reason: t('reasonRequired') } : {}),
    onSubmit: ({ reason }) => onDecline(reason.trim()),
  });
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      notice={error && <ErrorNotice error={error} />}
      confirm={{ label: t('confirm'), isLoading: isSaving, onPress: form.submitForm }}
      {...sheetProps}
    >
      <ReasonPresets
        presetTexts={PRESETS.map((preset) => t(`presets.${preset}`))}
        reason={form.values.reason}
        onChange={(reason) => form.setFieldValue('reason', reason)}
      />
      <TextField
        {...bindTextField(form, 'reason')}
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
