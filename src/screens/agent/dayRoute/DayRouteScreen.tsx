import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { NoPositionNotice } from '@components/domain/NoPositionNotice';
import { RowGroup } from '@components/ui/Card';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { FieldMessage } from '@components/ui/TextField';
import { useDayRoute } from '@hooks/queries/useDayRoute';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { usePosition } from '@hooks/useLocation';
import { useNow } from '@hooks/useNow';
import type { StackScreenProps } from '@navigation/routes';
import { toggleRoutePick } from '@services/revisits/toggleRoutePick';
import { formatInLagos } from '@utils/time';
import { AddStopsSheet } from './AddStopsSheet';
import { RouteActions } from './RouteActions';
import { RouteMapCard } from './RouteMapCard';
import { RouteStopRow } from './RouteStopRow';
import { RouteSummaryCard } from './RouteSummaryCard';

export function DayRouteScreen({ navigation }: StackScreenProps<'DayRoute'>): ReactNode {
  const { t } = useTranslation('revisits');
  const now = useNow();
  const { position, ...locationAccess } = usePosition({ requestsPermission: true });
  const { query, route } = useDayRoute(position);
  const togglePick = useLocalMutation(toggleRoutePick);
  const [isAddingStops, setIsAddingStops] = useState(false);
  const nextStop = route.stops[route.doneCount];
  const openProvider = (providerId: string) =>
    navigation.navigate('ProviderDetail', { providerId });

  const emptyState = (
    <FirstSyncGate>
      <EmptyState icon={Route} title={t('route.emptyTitle')} message={t('route.emptyMessage')} />
    </FirstSyncGate>
  );
  const content = (
    <>
      <RouteSummaryCard {...route} />
      <RouteMapCard route={route} position={position} onProviderPress={openProvider} />
      {!position && nextStop && (
        <NoPositionNotice title={t('route.noPosition')} {...locationAccess} />
      )}
      <RowGroup>
        {route.stops.map((stop) => (
          <RouteStopRow
            key={stop.id}
            stop={stop}
            now={now}
            isFromPosition={stop === nextStop && position !== null}
            onPress={() => openProvider(stop.provider.id)}
            onRemove={() => togglePick.mutate(stop.provider.id)}
          />
        ))}
      </RowGroup>
      <FieldMessage hint={t('route.ordering')} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('route.title')} subtitle={formatInLagos(now, 'EEEE d MMMM')} />
      }
      footer={<RouteActions nextStop={nextStop} onAddStops={() => setIsAddingStops(true)} />}
    >
      <QueryView query={query}>{(stops) => (stops.length > 0 ? content : emptyState)}</QueryView>
      <AddStopsSheet
        isOpen={isAddingStops}
        stops={route.stops}
        position={position}
        onToggle={togglePick.mutate}
        onClose={() => setIsAddingStops(false)}
      />
    </Screen>
  );
}
