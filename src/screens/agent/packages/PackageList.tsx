import { useNavigation } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { type ActionablePackage, usePackageEntries } from '@hooks/queries/usePackageSummaries';
import { useNow } from '@hooks/useNow';
import type { PackageDetails } from '@models/package';
import type { PackageFilter } from '@models/packageSummary';
import { DiscardPackageSheet } from './DiscardPackageSheet';
import { PackageRow } from './PackageRow';

const PAGE_SIZE = 40;

interface PackageListProps {
  filter: PackageFilter;
  actionablePackages: ActionablePackage[];
  /** Omitted when the agent has no package that the filter could hide. */
  onClearFilter?: () => void;
}

export function PackageList({
  filter,
  actionablePackages,
  onClearFilter,
}: PackageListProps): ReactNode {
  const now = useNow();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [draftToDiscard, setDraftToDiscard] = useState<PackageDetails | null>(null);
  const entriesQuery = usePackageEntries(filter, rowLimit);
  const entries = entriesQuery.data ?? [];
  const actionsById = new Map(
    actionablePackages.map(({ summary, action }) => [summary.id, action]),
  );
  return (
    <>
      <CardList
        items={entries}
        scrollResetKey={filter.text}
        getKey={(entry) => entry.id}
        getGroupKey={(entry) => (entry.draft || entry.state === 'returned' ? entry.id : 'sent')}
        renderItem={(entry) => (
          <PackageRow
            entry={entry}
            action={actionsById.get(entry.id)}
            now={now}
            onDiscard={setDraftToDiscard}
          />
        )}
        onEndReached={() => entries.length === rowLimit && setRowLimit(rowLimit + PAGE_SIZE)}
        empty={
          <QueryView query={entriesQuery}>
            {() => <EmptyList onClearFilter={onClearFilter} />}
          </QueryView>
        }
      />
      {draftToDiscard && (
        <DiscardPackageSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />
      )}
    </>
  );
}

function EmptyList({ onClearFilter }: Pick<PackageListProps, 'onClearFilter'>): ReactNode {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  if (onClearFilter) {
    return (
      <EmptyState
        icon={SearchX}
        color="textSecondary"
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={{ label: t('noResults.action'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <FirstSyncGate>
      <EmptyState
        icon={FolderCheck}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('AgentTabs', { screen: 'Prospects' }),
        }}
      />
    </FirstSyncGate>
  );
}
