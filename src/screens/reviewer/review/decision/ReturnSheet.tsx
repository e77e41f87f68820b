import { useFormik } from 'formik';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyPreset } from '@components/domain/applyPreset';
import { Chip } from '@components/ui/Chip';
import { DiscardChangesGuard } from '@components/ui/DiscardChangesGuard';
import { Row } from '@components/ui/Stack';
import type { Schemas } from '@models/apiTypes';
import { canTransition, type PackageStep } from '@models/package';
import { type PresetReturnReason, RETURN_REASON_STEPS } from '@models/review';
import { DecisionSheet } from './DecisionSheet';
import { ReasonField, validateReason } from './ReasonField';
import { StepPicker } from './StepPicker';
import type { DecisionFormProps } from './useDecision';

interface ReturnValues {
  reason: string;
  reasonCode: Schemas['ReturnReasonCode'];
  steps: PackageStep[];
}

const PRESETS = Object.keys(RETURN_REASON_STEPS) as PresetReturnReason[];

export function ReturnSheet({ review, controller }: DecisionFormProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const form = useFormik<ReturnValues>({
    initialValues: { reason: '', reasonCode: 'other', steps: [] },
    validate: validateReason,
    onSubmit: (values) => controller.saveDecision({ decision: 'returned', ...values }),
  });
  const { reason, reasonCode, steps } = form.values;
  const getPresetText = (preset: PresetReturnReason) => t(`common:returnReason.${preset}`);

  function choosePreset(preset: PresetReturnReason): void {
    const previousStep = reasonCode === 'other' ? null : RETURN_REASON_STEPS[reasonCode];
    const keptSteps = steps.filter((step) => step !== previousStep);
    void form.setValues({
      reason: applyPreset(reason, getPresetText(preset), PRESETS.map(getPresetText)),
      reasonCode: preset,
      steps: [...new Set([...keptSteps, RETURN_REASON_STEPS[preset]])],
    });
  }

  return (
    <>
      <DecisionSheet
        kind="returned"
        controller={controller}
        title={t('return.title')}
        message={t('return.message', { name: review.agentName })}
        confirm={{ icon: Undo2, label: t('decision.returned'), onPress: form.submitForm }}
      >
        <Row gap={8} wraps>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`return.presets.${preset}`)}
              isSelected={preset === reasonCode}
              onPress={() => choosePreset(preset)}
            />
          ))}
        </Row>
        <ReasonField form={form} />
        <StepPicker steps={steps} onChange={(value) => form.setFieldValue('steps', value)} />
      </DecisionSheet>
      <DiscardChangesGuard
        isDirty={form.dirty && canTransition(review.package.state, 'returned')}
      />
    </>
  );
}
