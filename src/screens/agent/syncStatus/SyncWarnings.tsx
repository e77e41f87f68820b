import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { Touchable } from '@components/ui/Touchable';
import { useFreeBytes } from '@hooks/queries/useFreeBytes';
import { useQueueGroups } from '@hooks/queries/useSyncStatus';
import { useNow } from '@hooks/useNow';
import { formatBytes, formatDuration } from '@i18n/format';
import { listWaitingGroups } from '@models/queueSummary';
import { DAY_MS, toEpochMs } from '@utils/time';

const MAX_WAIT_MS = DAY_MS;
const MIN_FREE_BYTES = 100_000_000;

/** Home's warnings about unsent work and about storage. Usually it renders nothing. */
export function SyncWarnings(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const now = useNow();
  const freeBytes = useFreeBytes() ?? Infinity;
  const { data: groups = [] } = useQueueGroups();
  const oldestItem = listWaitingGroups(groups)[0]?.items[0];
  const waitMs = oldestItem ? now - toEpochMs(oldestItem.createdAt) : 0;
  return (
    <>
      {waitMs > MAX_WAIT_MS && (
        <Touchable onPress={() => navigation.navigate('SyncStatus')}>
          <Notice
            icon={ClockAlert}
            color="warning"
            title={t('warnings.overdueTitle', { duration: formatDuration(waitMs) })}
            message={t('warnings.overdue')}
          />
        </Touchable>
      )}
      {freeBytes < MIN_FREE_BYTES && (
        <Notice
          icon={HardDrive}
          color="warning"
          title={t('warnings.storageTitle')}
          message={t('warnings.storage', { size: formatBytes(freeBytes) })}
        />
      )}
    </>
  );
}
