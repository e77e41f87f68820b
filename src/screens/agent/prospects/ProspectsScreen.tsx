import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useTerritory } from '@hooks/queries/useProfile';
import { TerritoryProspects } from './TerritoryProspects';

export function ProspectsScreen(): ReactNode {
  const { t } = useTranslation('prospects');
  const territoryQuery = useTerritory();

  if (territoryQuery.data) {
    return <TerritoryProspects territory={territoryQuery.data} />;
  }
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={territoryQuery}>
        {() => (
          <FirstSyncGate skeleton={<ListSkeleton />}>
            <NoTerritory />
          </FirstSyncGate>
        )}
      </QueryView>
    </Screen>
  );
}

function NoTerritory(): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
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
