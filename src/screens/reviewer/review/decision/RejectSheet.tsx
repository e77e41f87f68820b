import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Row } from '@components/ui/Stack';
import { canTransition } from '@models/package';
import { applyPreset } from './applyPreset';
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
  const { reason } = form.values;
  const presetTexts = PRESETS.map((preset) => t(`reject.presets.${preset}`));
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
        <Row gap={8} wraps>
          {presetTexts.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={reason.startsWith(text)}
              onPress={() => form.setFieldValue('reason', applyPreset(reason, text, presetTexts))}
            />
          ))}
        </Row>
        <ReasonField form={form} />
      </DecisionSheet>
      <DiscardChangesGuard
        isDirty={form.dirty && canTransition(review.package.state, 'rejected')}
      />
    </>
  );
}
