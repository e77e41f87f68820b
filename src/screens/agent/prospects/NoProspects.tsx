import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { EmptyState } from '@components/ui/EmptyState';
import { ListSkeleton } from '@components/ui/Skeleton';

interface NoProspectsProps {
  isLoading: boolean;
  /** Whether the territory has providers that the filter excludes. */
  hasProviders: boolean;
  onClearFilter: () => void;
}

export function NoProspects({
  isLoading,
  hasProviders,
  onClearFilter,
}: NoProspectsProps): ReactNode {
  const { t } = useTranslation('prospects');
  if (hasProviders) {
    return (
      <EmptyState
        icon={SearchX}
        color="textSecondary"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.action'), onPress: onClearFilter }}
      />
    );
  }
  return isLoading ? (
    <ListSkeleton />
  ) : (
    <FirstSyncGate skeleton={<ListSkeleton />}>
      <EmptyState icon={MapPin} title={t('empty.title')} message={t('empty.message')} />
    </FirstSyncGate>
  );
}
