import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { CHECKLIST_STEPS, hasUnchangedReturnedPhotos } from '@models/checklist';
import { StepHeading } from '../StepHeading';
import { StepLayout } from '../StepLayout';
import type { StepProps } from '../usePackageEditor';
import { useVerification } from '../useVerification';
import { ChecklistItem } from './ChecklistItem';
import { SubmitFooter } from './SubmitFooter';

function ReviewHeading({ editor: { checklist, details } }: StepProps): ReactNode {
  const { t } = useTranslation('editor', { keyPrefix: 'review' });
  const count = checklist.incompleteSteps.length;
  if (count > 0) {
    return (
      <StepHeading title={t('remaining', { count })} message={t('remainingMessage', { count })} />
    );
  }
  if (CHECKLIST_STEPS.some((step) => hasUnchangedReturnedPhotos(details, step))) {
    return <StepHeading title={t('unchanged')} message={t('unchangedMessage')} />;
  }
  return <StepHeading title={t('ready')} message={t('readyMessage')} />;
}

export function ReviewStep({ editor }: StepProps): ReactNode {
  const { checks } = useVerification(editor.details);
  // The phone number belongs to the provider, so it has a row only while it is missing.
  const steps = CHECKLIST_STEPS.filter(
    (step) => step !== 'phone' || editor.checklist.incompleteSteps.includes(step),
  );
  return (
    <StepLayout editor={editor} footer={<SubmitFooter editor={editor} checks={checks} />}>
      <ReviewHeading editor={editor} />
      <RowGroup>
        {steps.map((step) => (
          <ChecklistItem key={step} editor={editor} step={step} checks={checks} />
        ))}
      </RowGroup>
    </StepLayout>
  );
}
