import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { useNearbyPlaces, useSavedPlaceIds } from '@hooks/queries/useNearbyPlaces';
import { computeHaversineDistanceM } from '@models/geometry';
import type { NearbyFilter } from '@models/place';
import type { LocationFix } from '@models/visit';
import { savePlace } from '@services/providers/savePlace';
import { ListPlaceholder } from './ListPlaceholder';
import { NearbyPlaceRow } from './NearbyPlaceRow';
import { NearbySummary, NearbySummarySkeleton } from './NearbySummary';
import { NoNearbyPlaces } from './NoNearbyPlaces';
import { OriginResetChip } from './OriginResetChip';

const MIN_ORIGIN_CHANGE_M = 100;

interface NearbyResultsProps {
  position: LocationFix;
  filter: NearbyFilter;
  onChangeFilter: (filter: NearbyFilter) => void;
}

export function NearbyResults({ position, filter, onChangeFilter }: NearbyResultsProps): ReactNode {
  const { t } = useTranslation(['prospects', 'common']);
  const navigation = useNavigation();
  // Each search uses mobile data, so moving alone does not start one.
  const [origin, setOrigin] = useState(position);
  const { data: results, isError, refetch } = useNearbyPlaces(origin, filter);
  const { data: savedPlaceIds = [] } = useSavedPlaceIds(results?.items ?? []);
  const openPlace = useLocalMutation(savePlace, {
    onSuccess: (providerId) => navigation.navigate('ProviderDetail', { providerId }),
  });

  if (!results) {
    return (
      <ListPlaceholder>
        {isError ? (
          <EmptyState
            icon={CloudOff}
            color="textSecondary"
            title={t('needsSignal')}
            message={t('nearby.failedMessage')}
            action={{ label: t('common:actions.retry'), icon: RefreshCw, onPress: refetch }}
          />
        ) : (
          <>
            <NearbySummarySkeleton />
            <ListSkeleton />
          </>
        )}
      </ListPlaceholder>
    );
  }
  return (
    <>
      {results.items.length === 0 ? (
        <ListPlaceholder>
          <NoNearbyPlaces origin={origin} filter={filter} onChangeFilter={onChangeFilter} />
        </ListPlaceholder>
      ) : (
        <CardList
          items={results.items}
          getKey={(place) => place.providerId ?? place.placeId}
          renderItem={(place) => (
            <NearbyPlaceRow
              place={place}
              isSaved={place.providerId !== null || savedPlaceIds.includes(place.placeId)}
              position={position}
              onPress={() => openPlace.mutate(place)}
            />
          )}
          header={
            <NearbySummary
              results={results}
              origin={origin}
              radiusM={filter.radiusM}
              position={position}
            />
          }
        />
      )}
      {computeHaversineDistanceM(origin, position) >= MIN_ORIGIN_CHANGE_M && (
        <OriginResetChip label={t('nearby.searchFromHere')} onPress={() => setOrigin(position)} />
      )}
    </>
  );
}
