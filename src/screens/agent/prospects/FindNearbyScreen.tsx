import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationRemedy } from '@components/domain/useLocationRemedy';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useTerritory } from '@hooks/queries/useProfile';
import { usePosition } from '@hooks/useLocation';
import type { NearbyFilter } from '@models/place';
import type { StackScreenProps } from '@navigation/routes';
import { NearbyFilters } from './NearbyFilters';
import { NearbyResults } from './NearbyResults';

const DEFAULT_FILTER: NearbyFilter = { radiusM: 1000, categoryId: null };

export function FindNearbyScreen({ navigation }: StackScreenProps<'FindNearby'>): ReactNode {
  const { t } = useTranslation('prospects');
  const { data: territory } = useTerritory();
  const { position, ...locationAccess } = usePosition({ requestsPermission: true });
  const remedy = useLocationRemedy(locationAccess);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const header = (
    <ScreenHeader
      title={t('findNearby')}
      subtitle={territory ? t('nearby.subtitle', { territory: territory.name }) : undefined}
    />
  );
  if (remedy) {
    return (
      <Screen header={header} footer={<Button {...remedy.action} />}>
        <EmptyState icon={LocateOff} title={remedy.title} message={remedy.message} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      toolbar={<NearbyFilters filter={filter} onChange={setFilter} />}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('addManually')}
          onPress={() => navigation.navigate('ProviderForm')}
        />
      }
      isScrollable={!position}
    >
      {position ? (
        // The key makes a new filter search from the current position.
        <NearbyResults
          key={JSON.stringify(filter)}
          position={position}
          filter={filter}
          onChangeFilter={setFilter}
        />
      ) : (
        <>
          <Notice
            icon={Locate}
            title={t('nearby.locating')}
            message={t('nearby.locatingMessage')}
          />
          <ListSkeleton />
        </>
      )}
    </Screen>
  );
}
