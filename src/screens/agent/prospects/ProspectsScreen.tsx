import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useLastSyncAt, useTerritory } from '@hooks/queries/useProfile';
import { useIsOffline } from '@hooks/useIsOffline';
import { TerritoryProspects } from './TerritoryProspects';

export function ProspectsScreen(): ReactNode {
  const { t } = useTranslation('prospects');
  const territoryQuery = useTerritory();
  const { data: lastSyncAt } = useLastSyncAt();
  const hasSynced = Boolean(lastSyncAt);
  if (territoryQuery.data) {
    return <TerritoryProspects territory={territoryQuery.data} hasSynced={hasSynced} />;
  }
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={territoryQuery}>{() => <NoTerritory hasSynced={hasSynced} />}</QueryView>
    </Screen>
  );
}

function NoTerritory({ hasSynced }: { hasSynced: boolean }): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (!hasSynced) {
    return isOffline ? (
      <EmptyState
        icon={CloudOff}
        color="textSecondary"
        title={t('notDownloaded.title')}
        message={t('notDownloaded.message')}
      />
    ) : (
      <ListSkeleton />
    );
  }
  return (
    <EmptyState
      icon={MapIcon}
      title={t('noTerritory.title')}
      message={t('noTerritory.message')}
      action={{
        label: t('noTerritory.action'),
        icon: MessageCircle,
        onPress: () => navigation.navigate('AgentTabs', { screen: 'Messages' }),
      }}
    />
  );
}
