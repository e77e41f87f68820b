import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { useAgentContext } from '@hooks/useServices';

interface FirstSyncGateProps {
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Withholds an empty state until the first pull has shown that the server has no rows either. */
export function FirstSyncGate({
  skeleton = <ListSkeleton rowCount={3} />,
  children,
}: FirstSyncGateProps): ReactNode {
  const { t } = useTranslation('sync');
  const { syncEngine } = useAgentContext();
  const firstSyncState = useFirstSyncState();
  if (firstSyncState === 'complete') {
    return children;
  }
  if (firstSyncState === 'running') {
    return skeleton;
  }
  return (
    <EmptyState
      icon={CloudOff}
      color="textSecondary"
      title={t('neverSynced')}
      message={t('neverSyncedMessage')}
      action={{
        label: t('syncNow'),
        icon: RefreshCw,
        onPress: () => syncEngine.sync({ ignoreOffline: true }),
      }}
    />
  );
}
