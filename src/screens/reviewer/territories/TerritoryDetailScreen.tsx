import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useTerritoryDetail } from '@hooks/queries/useTerritories';
import { countProviders } from '@models/territory';
import type { StackScreenProps } from '@navigation/routes';
import { VisitSection } from '@screens/reviewer/provider/VisitSection';
import { joinDetails } from '@utils/text';
import { AgentSection } from './agents/AgentSection';
import { AssignAgentSheet } from './agents/AssignAgentSheet';
import { AssignmentHistory } from './agents/AssignmentHistory';
import { formatArea } from './formatArea';
import { MapScreenSkeleton } from './MapScreenSkeleton';
import { TerritoryMapCard } from './TerritoryMap';
import { ProposedMovesRow, ProviderSection, TerritoryTargets } from './TerritorySections';

export function TerritoryDetailScreen({
  route,
  navigation,
}: StackScreenProps<'TerritoryDetail'>): ReactNode {
  const { t } = useTranslation('territories');
  const { territoryId } = route.params;
  const query = useTerritoryDetail(territoryId);
  const [isAssigning, setIsAssigning] = useState(false);
  const header = query.data ? (
    <ScreenHeader
      title={query.data.name}
      isUserText
      subtitle={joinDetails(
        t('providerCount', { count: countProviders(query.data.providerCounts) }),
        formatArea(query.data.polygon),
      )}
      trailing={
        <IconButton
          icon={Pencil}
          label={t('detail.edit')}
          onPress={() => navigation.navigate('TerritoryEditor', { territoryId })}
        />
      }
    />
  ) : (
    <ScreenHeader title={t('detail.title')} />
  );
  const footer = query.data && (
    <Button icon={UserPlus} label={t('agents.assign')} onPress={() => setIsAssigning(true)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<MapScreenSkeleton />}>
        {(territory) => (
          <>
            <ProposedMovesRow territory={territory} />
            <TerritoryMapCard territory={territory} />
            <AgentSection agents={territory.agents} />
            <ProviderSection territory={territory} />
            <TerritoryTargets territory={territory} />
            <VisitSection
              title={t('detail.recentCheckIns')}
              visits={territory.recentVisits}
              linksToProvider
            />
            <AssignmentHistory assignments={territory.assignments} />
            {isAssigning && (
              <AssignAgentSheet territory={territory} onClose={() => setIsAssigning(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
