import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PACKAGE_STATE_APPEARANCES, VerificationBadge } from '@components/domain/StatusBadges';
import { Badge } from '@components/ui/Badge';
import { RowGroup } from '@components/ui/Card';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { CHECKLIST_STEPS, type ChecklistStep, hasUnchangedReturnedPhotos } from '@models/checklist';
import { combineIdentityChecks } from '@models/identityChecks';
import { StepHeading } from '../StepHeading';
import { StepLayout } from '../StepLayout';
import type { StepProps } from '../usePackageEditor';
import { useVerification } from '../useVerification';
import { CompleteStepRow, IncompleteStepRow } from './ChecklistRows';
import { describeCompleteStep, describeIncompleteStep } from './describeStep';
import { SubmitFooter } from './SubmitFooter';

export function ReviewStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { details, checklist } = editor;
  const categoryNames = useCategoryFormatter()(details.categoryIds);
  const { checks } = useVerification(details);
  const verificationStatus = combineIdentityChecks(checks);
  const count = checklist.incompleteSteps.length;

  const openChecklistStep = (step: ChecklistStep) => {
    if (step === 'visit') {
      navigation.navigate('CheckIn', { providerId: details.providerId });
    } else if (step === 'phone') {
      navigation.navigate('ProviderForm', { providerId: details.providerId });
    } else {
      editor.openStep(step);
    }
  };

  const renderBadge = (step: ChecklistStep) => {
    if (hasUnchangedReturnedPhotos(details, step)) {
      return <Badge {...PACKAGE_STATE_APPEARANCES.returned} label={t('returned.unchanged')} />;
    }
    return step === 'identity' && verificationStatus ? (
      <VerificationBadge status={verificationStatus} />
    ) : null;
  };

  const renderRow = (step: ChecklistStep) => {
    const title =
      step === 'visit' || step === 'phone' ? t(`review.${step}`) : t(`common:packageStep.${step}`);
    if (checklist.incompleteSteps.includes(step)) {
      return (
        <IncompleteStepRow
          key={step}
          title={title}
          subtitle={describeIncompleteStep(step, details)}
          isPrimary={step === checklist.incompleteSteps[0]}
          actionLabel={t(`review.actions.${step}`)}
          onPress={() => openChecklistStep(step)}
        />
      );
    }
    return (
      step !== 'phone' && (
        <CompleteStepRow
          key={step}
          title={title}
          subtitle={describeCompleteStep(step, details, categoryNames)}
          trailing={renderBadge(step)}
          onPress={step === 'visit' ? undefined : () => editor.openStep(step)}
        />
      )
    );
  };

  return (
    <StepLayout editor={editor} footer={<SubmitFooter editor={editor} checks={checks} />}>
      <StepHeading
        title={checklist.isComplete ? t('review.ready') : t('review.remaining', { count })}
        message={
          checklist.isComplete ? t('review.readyMessage') : t('review.remainingMessage', { count })
        }
      />
      <RowGroup>{CHECKLIST_STEPS.map(renderRow)}</RowGroup>
    </StepLayout>
  );
}
