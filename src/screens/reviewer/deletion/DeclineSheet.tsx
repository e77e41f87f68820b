import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bindTextField } from '@components/ui/bindTextField';
import { Chip } from '@components/ui/Chip';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { Row } from '@components/ui/Stack';
import { TextField } from '@components/ui/TextField';

const SUGGESTIONS = ['legalDuty', 'withdrawn', 'mistake'] as const;

interface DeclineSheetProps {
  isOpen: boolean;
  isSaving: boolean;
  onClose: () => void;
  onDecline: (reason: string) => void;
}

/** Keeps the reason while it is closed, so that a failed request loses nothing. */
export function DeclineSheet({ isSaving, onDecline, ...sheetProps }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'decline' });
  const form = useFormik({
    initialValues: { reason: '' },
    validate: ({ reason }) => (reason.trim() === '' ? { reason: t('reasonRequired') } : {}),
    onSubmit: ({ reason }) => onDecline(reason.trim()),
  });
  const suggestedReasons = SUGGESTIONS.map((name) => t(`suggestions.${name}`));
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirm={{ label: t('confirm'), isLoading: isSaving, onPress: form.submitForm }}
      {...sheetProps}
    >
      <Row wraps>
        {suggestedReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === form.values.reason}
            onPress={() => form.setFieldValue('reason', reason)}
          />
        ))}
      </Row>
      <TextField {...bindTextField(form, 'reason')} label={t('reason')} maxLength={500} multiline />
    </ConfirmSheet>
  );
}
