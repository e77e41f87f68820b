import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useReviewPresence } from '@hooks/queries/usePackageReview';
import type { PackageReview } from '@models/review';

export function ViewersNotice({ packageId }: { packageId: string }): ReactNode {
  const { t } = useTranslation('review');
  const names = useReviewPresence(packageId);
  if (names.length === 0) {
    return null;
  }
  const title = t('viewers', { count: names.length, names: names.join(', ') });
  return <Notice icon={Users} color="statusInReview" title={title} />;
}

export function ReasonNotice({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { decidedAt, reviewReason, reviewSteps } = review.package;
  if (!decidedAt || !reviewReason) {
    return null;
  }
  const steps = reviewSteps.map((step) => t(`common:packageStep.${step}`)).join(', ');
  return (
    <Notice icon={MessageSquareQuote} title={t('reasonGiven')} message={reviewReason}>
      {steps !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          {t('stepsToFix', { steps })}
        </Text>
      )}
    </Notice>
  );
}
