import FolderX from 'lucide-react-native/icons/folder-x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageStateBadge } from '@components/domain/StatusBadges';
import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Row } from '@components/ui/Stack';
import { Timeline } from '@components/ui/Timeline';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { usePackageDetails } from '@hooks/queries/usePackageDetails';
import { useQueueGroups } from '@hooks/queries/useSyncStatus';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import { isEditableState, type PackageDetails } from '@models/package';
import { findRefusal, getDisplayedState } from '@models/packageSummary';
import type { StackScreenProps } from '@navigation/routes';
import { markPackageSeen } from '@services/packages/decisions';
import { PackageActions } from './detail/PackageActions';
import { PackageIdentity } from './detail/PackageIdentity';
import { PackagePhotos } from './detail/PackagePhotos';
import { PackageStatus } from './detail/PackageStatus';
import { ProviderLink } from './detail/ProviderLink';
import { buildTimelineEntries } from './detail/timelineEntries';

export function PackageDetailScreen({ route }: StackScreenProps<'PackageDetail'>): ReactNode {
  const { t } = useTranslation('editor');
  const detailsQuery = usePackageDetails(route.params.packageId);
  if (detailsQuery.data) {
    return <LoadedPackage details={detailsQuery.data} />;
  }
  return (
    <QueryFallbackScreen
      title={t('title')}
      query={detailsQuery}
      notFound={{ icon: FolderX, title: t('missing.title'), message: t('missing.message') }}
    />
  );
}

function useMarkAsSeen({ id, baseVersion, seenVersion }: PackageDetails): void {
  const isActive = useIsScreenActive();
  const { mutate: markSeen } = useLocalMutation(markPackageSeen);
  useEffect(() => {
    if (isActive && seenVersion < baseVersion) {
      markSeen({ id, baseVersion });
    }
  }, [baseVersion, id, isActive, markSeen, seenVersion]);
}

function LoadedPackage({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const formatCategories = useCategoryFormatter();
  useMarkAsSeen(details);
  const { state, provider, categoryIds } = details;
  const isEditable = isEditableState(state);
  const { data: queueGroups = [] } = useQueueGroups();
  const isRefused = findRefusal(details.id, queueGroups) !== null;
  // In a narrow header, the badge would leave the business name less than a word of width.
  const isNarrow = useIsNarrowWindow();
  const badge = <PackageStateBadge state={getDisplayedState(state, isRefused)} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={provider.businessName}
          isUserText
          subtitle={formatCategories(categoryIds)}
          trailing={!isNarrow && badge}
        />
      }
      footer={isEditable && <PackageActions details={details} />}
    >
      {isNarrow && <Row>{badge}</Row>}
      <PackageStatus details={details} />
      <SectionHeader title={t('detail.progress')} />
      <Timeline entries={buildTimelineEntries(details)} />
      <PackageIdentity details={details} />
      <PackagePhotos details={details} />
      <ProviderLink provider={provider} />
    </Screen>
  );
}
