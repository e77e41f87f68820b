import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { useTerritory } from '@hooks/queries/useProfile';
import { formatRoundDistance } from '@i18n/format';
import { type Coordinates, isPointInPolygon } from '@models/geometry';
import { NEARBY_RADII_M, type NearbyFilter } from '@models/place';

interface NoNearbyPlacesProps {
  origin: Coordinates;
  filter: NearbyFilter;
  onChangeFilter: (filter: NearbyFilter) => void;
}

export function NoNearbyPlaces({ origin, filter, onChangeFilter }: NoNearbyPlacesProps): ReactNode {
  const { t } = useTranslation('prospects');
  const { data: territory } = useTerritory();
  const widerRadiusM = NEARBY_RADII_M.find((radiusM) => radiusM > filter.radiusM);
  return (
    <EmptyState
      icon={Radar}
      title={t('nearby.emptyTitle', { radius: formatRoundDistance(filter.radiusM) })}
      message={
        territory && !isPointInPolygon(origin, territory.polygon)
          ? t('nearby.outsideMessage', { territory: territory.name })
          : t('nearby.emptyMessage')
      }
      action={
        widerRadiusM
          ? {
              label: t('nearby.widen', { radius: formatRoundDistance(widerRadiusM) }),
              onPress: () => onChangeFilter({ ...filter, radiusM: widerRadiusM }),
            }
          : undefined
      }
    />
  );
}
