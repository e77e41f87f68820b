import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonPresets } from '@components/domain/ReasonPresets';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { canTransition } from '@models/package';
import { DecisionSheet } from './DecisionSheet';
import { ReasonField, validateReason } from './ReasonField';
import type { DecisionFormProps } from './useDecision';

const PRESETS = ['identity', 'duplicate', 'noBusiness', 'abandoned'] as const;

export function RejectSheet({ review, controller }: DecisionFormProps): ReactNode {
  const { t } = useTranslation('review');
  const form = useFormik({
    initialValues: { reason: '' },
    validate: validateReason,
    onSubmit: (values) => controller.saveDecision({ decision: 'rejected', ...values }),
  });
  return (
    <>
      <DecisionSheet
        kind="rejected"
        controller={controller}
        title={t('reject.title')}
        message={t('reject.message', { name: review.provider.businessName })}
        confirm={{
          variant: 'destructive',
          label: t('decision.rejected'),
          onPress: form.submitForm,
        }}
      >
        <ReasonPresets
          presetTexts={PRESETS.map((preset) => t(`reject.presets.${preset}`))}
          reason={form.values.reason}
          onChange={(reason) => form.setFieldValue('reason', reason)}
        />
        <ReasonField form={form} />
      </DecisionSheet>
      <DiscardChangesGuard
        isDirty={form.dirty && canTransition(review.package.state, 'rejected')}
      />
    </>
  );
}
