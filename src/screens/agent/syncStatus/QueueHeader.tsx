import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column } from '@components/ui/Stack';
import { useSendBlocker } from '@hooks/queries/useSyncStatus';
import { useServices } from '@hooks/useServices';
import { listWaitingGroups, type QueueGroup } from '@models/queueSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { RefusedSummaryCard, WaitingSummaryCard } from './QueueSummaryCards';

/** The queue's totals, and any cause of delay that no row of the queue shows. */
export function QueueHeader({ groups }: { groups: QueueGroup[] }): ReactNode {
  const { t } = useTranslation('sync');
  const lastError = useStore(useServices().syncStore, (state) => state.lastError);
  const blocker = useSendBlocker();
  const waitingGroups = listWaitingGroups(groups);
  const refusedCount = groups.length - waitingGroups.length;
  const hasWaitingWork = waitingGroups.length > 0;
  return (
    <Column>
      {hasWaitingWork && <WaitingSummaryCard groups={waitingGroups} />}
      {refusedCount > 0 && <RefusedSummaryCard count={refusedCount} />}
      {blocker && (hasWaitingWork || blocker === 'offline') && (
        <Notice
          icon={blocker === 'offline' ? CloudOff : Wifi}
          title={t(`blockers.${blocker}.title`)}
          message={t(`blockers.${blocker}.message`)}
        />
      )}
      {lastError && !waitingGroups.some((group) => group.failedItem) && (
        <Notice icon={ClockAlert} color="warning" message={describeSyncFailure(lastError, false)} />
      )}
      {groups.length > 0 && <SectionHeader title={t('queue')} />}
    </Column>
  );
}
