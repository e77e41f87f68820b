import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PACKAGE_STATE_APPEARANCES, VerificationBadge } from '@components/domain/StatusBadges';
import { Badge } from '@components/ui/Badge';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { type ChecklistStep, hasUnchangedReturnedPhotos } from '@models/checklist';
import { type CheckResult, combineIdentityChecks } from '@models/identityChecks';
import type { StepProps } from '../usePackageEditor';
import { CompleteStepRow, IncompleteStepRow } from './ChecklistRows';
import { describeCompleteStep, describeIncompleteStep } from './describeStep';

interface ChecklistItemProps extends StepProps {
  step: ChecklistStep;
  checks: CheckResult[];
}

/** One requirement of the package: its summary, or what is missing and where to add it. */
export function ChecklistItem({ editor, step, checks }: ChecklistItemProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const formatCategories = useCategoryFormatter();
  const { details, checklist } = editor;
  const title =
    step === 'visit' || step === 'phone' ? t(`review.${step}`) : t(`common:packageStep.${step}`);

  const openStep = () => {
    if (step === 'visit') {
      navigation.navigate('CheckIn', { providerId: details.providerId });
    } else if (step === 'phone') {
      navigation.navigate('ProviderForm', { providerId: details.providerId });
    } else {
      editor.openStep(step);
    }
  };

  if (step === 'phone' || checklist.incompleteSteps.includes(step)) {
    return (
      <IncompleteStepRow
        title={title}
        subtitle={describeIncompleteStep(step, details)}
        isPrimary={step === checklist.incompleteSteps[0]}
        actionLabel={t(`review.actions.${step}`)}
        onPress={openStep}
      />
    );
  }

  const isUnchanged = hasUnchangedReturnedPhotos(details, step);
  const verification = step === 'identity' ? combineIdentityChecks(checks) : null;
  const badge = isUnchanged ? (
    <Badge {...PACKAGE_STATE_APPEARANCES.returned} label={t('returned.unchanged')} />
  ) : (
    verification && <VerificationBadge status={verification} />
  );
  return (
    <CompleteStepRow
      title={title}
      subtitle={describeCompleteStep(step, details, formatCategories(details.categoryIds))}
      hasWarning={isUnchanged || verification === 'mismatch'}
      trailing={badge}
      onPress={step === 'visit' ? undefined : openStep}
    />
  );
}
