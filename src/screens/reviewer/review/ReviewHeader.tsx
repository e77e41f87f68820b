import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageStateBadge } from '@components/domain/StatusBadges';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import type { PackageReview } from '@models/review';
import { joinDetails } from '@utils/text';

export function ReviewHeader({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const { queuePosition } = review;
  const positionText =
    queuePosition &&
    t('queuePosition', { position: queuePosition.index + 1, count: queuePosition.totalCount });
  return (
    <ScreenHeader
      title={review.provider.businessName}
      isUserText
      subtitle={joinDetails(review.territoryName, positionText)}
      trailing={<PackageStateBadge state={review.package.state} />}
    />
  );
}
