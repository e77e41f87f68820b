import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '@components/map/mapContent';
import { MapView, type MapViewProps } from '@components/map/MapView';
import { useTerritory } from '@hooks/queries/useProfile';
import type { DayRoute } from '@models/dayRoute';
import type { LocationFix } from '@models/visit';

// Keeps the stops clear of the buttons along the right edge.
const FIT_PADDING = { right: 80 };

export interface RouteMapProps extends Pick<MapViewProps, 'isInteractive' | 'style'> {
  route: DayRoute;
  position: LocationFix | null;
  onProviderPress: (providerId: string) => void;
}

export function RouteMap({
  route,
  position,
  onProviderPress,
  ...mapProps
}: RouteMapProps): ReactNode {
  const { t } = useTranslation('revisits');
  const { data: territory } = useTerritory();
  const points = route.stops.map((stop) => stop.provider);
  const donePoints = points.slice(0, route.doneCount);
  const origin = position ?? donePoints.at(-1);
  const remainingPoints = [...(origin ? [origin] : []), ...points.slice(route.doneCount)];
  const pins = route.stops.map(({ id, number, provider, isDone }): MapPin => ({
    id,
    number,
    position: provider,
    name: t('route.stop', { number, businessName: provider.businessName }),
    color: isDone ? 'success' : undefined,
    onPress: () => onProviderPress(provider.id),
  }));
  return (
    <MapView
      label={t('route.map')}
      fitPoints={[...donePoints, ...remainingPoints]}
      fitPadding={FIT_PADDING}
      territory={territory?.polygon}
      pins={pins}
      isClustered
      device={position}
      lines={[
        { points: donePoints, color: 'success' as const },
        { points: remainingPoints },
      ].filter((line) => line.points.length > 1)}
      {...mapProps}
    />
  );
}
