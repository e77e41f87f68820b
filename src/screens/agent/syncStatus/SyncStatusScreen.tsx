import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Signal from 'lucide-react-native/icons/signal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { WifiOnlyRow } from '@components/domain/WifiOnlyRow';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useLastSyncAt } from '@hooks/queries/useProfile';
import { useQueueGroups, useSendBlocker } from '@hooks/queries/useSyncStatus';
import { useNow } from '@hooks/useNow';
import { useAgentContext, useServices } from '@hooks/useServices';
import { formatTimeAgo } from '@i18n/format';
import type { QueueItem } from '@models/queue';
import { listWaitingGroups } from '@models/queueSummary';
import { spacing } from '@theme/layout';
import { DiscardItemSheet } from './DiscardItemSheet';
import { QueueGroupRow } from './QueueGroupRow';
import { QueueHeader } from './QueueHeader';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { syncEngine } = useAgentContext();
  const isSyncing = useStore(useServices().syncStore, (state) => state.isSyncing);
  const now = useNow();
  const blocker = useSendBlocker();
  const { data: lastSyncAt } = useLastSyncAt();
  const groupsQuery = useQueueGroups();
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);

  const groups = groupsQuery.data ?? [];
  const hasWaitingWork = listWaitingGroups(groups).length > 0;
  // A refused group can still hold other items that "Wi-Fi only" delays.
  const allowMobileData = groups.length > 0 && blocker === 'wifi_only';
  const syncButton = (
    <Button
      label={allowMobileData ? t('sendOnMobileData') : t(hasWaitingWork ? 'retryNow' : 'syncNow')}
      icon={allowMobileData ? Signal : RefreshCw}
      isLoading={isSyncing}
      onPress={() => syncEngine.sync({ ignoreBackoff: true, ignoreOffline: true, allowMobileData })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={
            lastSyncAt
              ? t('lastSynced', { timeAgo: formatTimeAgo(lastSyncAt, now) })
              : t('neverSynced')
          }
        />
      }
      footer={syncButton}
      isScrollable={false}
    >
      <CardList
        items={groups}
        getKey={(group) => group.id}
        renderItem={(group) => <QueueGroupRow group={group} onDiscard={setItemToDiscard} />}
        header={<QueueHeader groups={groups} />}
        empty={
          <QueryView query={groupsQuery} skeleton={<ListSkeleton rowCount={2} />}>
            {() => (
              <EmptyState
                icon={CloudCheck}
                color="success"
                title={t('summary.allSent')}
                message={t('summary.allSentMessage')}
              />
            )}
          </QueryView>
        }
        footer={
          <View style={styles.footer}>
            <RowGroup>
              <WifiOnlyRow />
            </RowGroup>
          </View>
        }
      />
      <DiscardItemSheet item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.screenMargin } });
