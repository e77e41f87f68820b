import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonPresets } from '@components/domain/ReasonPresets';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { canTransition } from '@models/package';
import { DecisionSheet } from './DecisionSheet';
import { ReasonField, validateReason } from './ReasonField';
import type { DecisionFormProps } from './useDecision';

const PRESETS = ['identity', 'duplicate', 'noBusiness'] as const;
const RETURNED_PACKAGE_PRESETS = ['abandoned', ...PRESETS] as const;

export function RejectSheet({ review, controller }: DecisionFormProps): ReactNode {
  const { t } = useTranslation('review');
  const isReturned = review.package.state === 'returned';
  const presets = isReturned ? RETURNED_PACKAGE_PRESETS : PRESETS;
  const form = useFormik({
    initialValues: { reason: isReturned ? t('reject.presets.abandoned') : '' },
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
          presetTexts={presets.map((preset) => t(`reject.presets.${preset}`))}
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
