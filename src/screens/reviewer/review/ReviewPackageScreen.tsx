import FolderX from 'lucide-react-native/icons/folder-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@api/errors';
import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { Screen } from '@components/ui/Screen';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { usePackageReview } from '@hooks/queries/usePackageReview';
import type { DecisionKind } from '@models/review';
import type { StackScreenProps } from '@navigation/routes';
import { DecisionFooter } from './decision/DecisionFooter';
import { DecisionResult } from './decision/DecisionResult';
import { ReviewHeader } from './ReviewHeader';
import { ReviewSections } from './ReviewSections';
import { ReviewSkeleton } from './ReviewSkeleton';

export function ReviewPackageScreen({ route }: StackScreenProps<'ReviewPackage'>): ReactNode {
  const { t } = useTranslation('review');
  const { packageId, queueTerritoryId } = route.params;
  const query = usePackageReview(packageId);
  const [ownDecision, setOwnDecision] = useState<DecisionKind | null>(null);
  const isMissing = hasStatus(query.error, 404, 410);
  const review = query.data;

  if (isMissing || !review) {
    return (
      <QueryFallbackScreen
        title={t('title')}
        query={{ ...query, data: isMissing ? null : undefined }}
        skeleton={<ReviewSkeleton />}
        notFound={{ icon: FolderX, title: t('missing.title'), message: t('missing.message') }}
      />
    );
  }
  if (ownDecision) {
    return (
      <DecisionResult review={review} decision={ownDecision} queueTerritoryId={queueTerritoryId} />
    );
  }
  return (
    <Screen
      header={<ReviewHeader review={review} />}
      footer={<DecisionFooter review={review} onDecided={setOwnDecision} />}
    >
      <StaleDataNotice query={query} />
      <ReviewSections review={review} />
    </Screen>
  );
}
