import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '@components/map/MapView';
import { RowGroup } from '@components/ui/Card';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Skeleton } from '@components/ui/Skeleton';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useTerritory } from '@hooks/queries/useProfile';
import { useIsShortWindow } from '@hooks/useBreakpoints';
import { formatRoundDistance } from '@i18n/format';
import type { Coordinates } from '@models/geometry';
import type { NearbyPlaceList } from '@models/place';
import type { LocationFix } from '@models/visit';
import { radii } from '@theme/layout';

const MAP_HEIGHT = 200;
const COMPACT_MAP_HEIGHT = 128;

function useMapHeight(): number {
  return useIsShortWindow() ? COMPACT_MAP_HEIGHT : MAP_HEIGHT;
}

interface NearbySummaryProps {
  results: NearbyPlaceList;
  origin: Coordinates;
  radiusM: number;
  position: LocationFix;
}

export function NearbySummary({
  results,
  origin,
  radiusM,
  position,
}: NearbySummaryProps): ReactNode {
  const { t } = useTranslation('prospects');
  const { data: territory } = useTerritory();
  const mapHeight = useMapHeight();
  const { items, hasMore } = results;
  return (
    <Column>
      <RowGroup>
        <MapView
          label={t('nearby.mapLabel')}
          fitPoints={[origin, ...items]}
          fitPadding={{ top: 24, bottom: 32 }}
          territory={territory?.polygon}
          rings={[{ center: origin, radiusM }]}
          pins={items.map((place) => ({ id: place.placeId, position: place, name: place.name }))}
          isClustered
          device={position}
          isInteractive={false}
          style={{ height: mapHeight }}
        />
      </RowGroup>
      <Column gap={2}>
        <SectionHeader
          title={t(hasMore ? 'nearby.nearestCount' : 'nearby.count', {
            count: items.length,
            radius: formatRoundDistance(radiusM),
          })}
        />
        <Text variant="bodySmall" color="textSecondary">
          {t(hasMore ? 'nearby.truncatedHint' : 'nearby.hint')}
        </Text>
      </Column>
    </Column>
  );
}

export function NearbySummarySkeleton(): ReactNode {
  return <Skeleton height={useMapHeight()} radius={radii.card} />;
}
