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
import type { QueueGroup } from '@models/queueSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { QueueSummaryCard } from './QueueSummaryCard';

/** The queue's totals, and any cause of delay that no row of the queue shows. */
export function QueueHeader({ groups }: { groups: QueueGroup[] }): ReactNode {
  const { t } = useTranslation('sync');
  const lastError = useStore(useServices().syncStore, (state) => state.lastError);
  const blocker = useSendBlocker();
  const hasQueuedItems = groups.length > 0;
  return (
    <Column>
      {hasQueuedItems && <QueueSummaryCard groups={groups} />}
      {blocker && (hasQueuedItems || blocker === 'offline') && (
        <Notice
          icon={blocker === 'offline' ? CloudOff : Wifi}
          title={t(`blockers.${blocker}.title`)}
          message={t(`blockers.${blocker}.message`)}
        />
      )}
      {lastError && !groups.some((group) => group.failedItem) && (
        <Notice icon={ClockAlert} color="warning" message={describeSyncFailure(lastError, false)} />
      )}
      {hasQueuedItems && <SectionHeader title={t('queue')} />}
    </Column>
  );
}
