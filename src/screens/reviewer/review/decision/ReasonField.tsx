import type { FormikErrors, FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { bindTextField } from '@components/ui/bindTextField';
import { TextField } from '@components/ui/TextField';
import { i18n } from '@i18n/i18n';
import { MAX_REASON_LENGTH } from '@models/textLimits';

interface ReasonValues {
  reason: string;
}

export function validateReason({ reason }: ReasonValues): FormikErrors<ReasonValues> {
  // A preset can extend the text beyond the field's maxLength.
  if (reason.length > MAX_REASON_LENGTH) {
    return { reason: i18n.t('review:reason.tooLong', { count: MAX_REASON_LENGTH }) };
  }
  return reason.trim() === '' ? { reason: i18n.t('review:reason.required') } : {};
}

export function ReasonField<Values extends ReasonValues>({
  form,
}: {
  form: FormikProps<Values>;
}): ReactNode {
  const { t } = useTranslation('review');
  return (
    <TextField
      label={t('reason.label')}
      placeholder={t('reason.placeholder')}
      multiline
      isCompact
      maxLength={MAX_REASON_LENGTH}
      {...bindTextField(form, 'reason')}
    />
  );
}
