import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { formatTimeAgo } from '@i18n/format';
import { DAY_MS, toEpochMs } from '@utils/time';

const MAX_SYNC_AGE_MS = DAY_MS;

export function LastSyncNotice({
  lastSyncAt,
  now,
}: {
  lastSyncAt: string | null;
  now: number;
}): ReactNode {
  const { t } = useTranslation('targets');
  if (lastSyncAt === null) {
    return <Notice icon={RefreshCw} title={t('agent.neverSynced')} />;
  }
  const title = t('agent.lastSync', { timeAgo: formatTimeAgo(lastSyncAt, now) });
  return now - toEpochMs(lastSyncAt) > MAX_SYNC_AGE_MS ? (
    <Notice icon={RefreshCw} color="warning" title={title} message={t('agent.syncHint')} />
  ) : (
    <Notice icon={RefreshCw} title={title} />
  );
}
