import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { FieldLabel } from '@components/ui/Field';
import { Column, Row } from '@components/ui/Stack';
import { PACKAGE_STEPS, type PackageStep } from '@models/package';

interface StepPickerProps {
  steps: PackageStep[];
  onChange: (steps: PackageStep[]) => void;
}

export function StepPicker({ steps, onChange }: StepPickerProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const toggleStep = (step: PackageStep) =>
    onChange(steps.includes(step) ? steps.filter((other) => other !== step) : [...steps, step]);
  return (
    <Column gap={8}>
      <FieldLabel>{t('return.steps')}</FieldLabel>
      <Row gap={8} wraps>
        {PACKAGE_STEPS.map((step) => (
          <Chip
            key={step}
            role="checkbox"
            icon={steps.includes(step) ? Check : Plus}
            label={t(`common:packageStep.${step}`)}
            isSelected={steps.includes(step)}
            onPress={() => toggleStep(step)}
          />
        ))}
      </Row>
    </Column>
  );
}
