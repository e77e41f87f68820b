import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PACKAGE_STATE_APPEARANCES } from '@components/domain/StatusBadges';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { RowGroup } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useNextPackage } from '@hooks/queries/usePackageReview';
import { formatTimeAgo } from '@i18n/format';
import type { DecisionKind, PackageReview } from '@models/review';
import type { StackScreenProps } from '@navigation/routes';

interface DecisionResultProps {
  review: PackageReview;
  decision: DecisionKind;
  queueTerritoryId: string | undefined;
}

/** Confirms the reviewer's own decision, and offers the next package. */
export function DecisionResult({
  review,
  decision,
  queueTerritoryId,
}: DecisionResultProps): ReactNode {
  const { t } = useTranslation('review');
  const navigation = useNavigation<StackScreenProps<'ReviewPackage'>['navigation']>();
  const { data, isPending } = useNextPackage(review.package.id, queueTerritoryId);
  const nextPackage = data?.package;
  const names = { provider: review.provider.businessName, agent: review.agentName };
  const openPackage = (packageId: string) =>
    navigation.replace('ReviewPackage', { packageId, queueTerritoryId });

  const footer = (
    <ButtonRow>
      <Button
        variant={isPending || nextPackage ? 'secondary' : 'primary'}
        label={t('result.back')}
        onPress={() => navigation.popTo('ReviewerTabs', { screen: 'ReviewerHome' })}
        fills
      />
      {nextPackage && (
        <Button label={t('result.next')} onPress={() => openPackage(nextPackage.id)} fills />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      header={<ScreenHeader title={names.provider} subtitle={review.territoryName} isUserText />}
      footer={footer}
    >
      <EmptyState
        {...PACKAGE_STATE_APPEARANCES[decision]}
        title={t(`result.${decision}.title`)}
        message={t(`result.${decision}.message`, names)}
      />
      {isPending && <ListSkeleton rowCount={1} />}
      {nextPackage === null && (
        <Notice
          icon={CircleCheck}
          title={t(queueTerritoryId ? 'result.noNextInTerritoryTitle' : 'result.noNextTitle')}
          message={t('result.noNext')}
        />
      )}
      {nextPackage && (
        <>
          <SectionHeader title={t('result.nextTitle')} />
          <RowGroup>
            <ListRow
              leading={<IconTile icon={FolderOpen} color="primaryForeground" />}
              title={nextPackage.businessName}
              subtitle={t('result.submitted', { timeAgo: formatTimeAgo(nextPackage.submittedAt) })}
              onPress={() => openPackage(nextPackage.id)}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
