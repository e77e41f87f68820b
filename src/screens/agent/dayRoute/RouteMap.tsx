import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '@components/map/mapContent';
import { MapView } from '@components/map/MapView';
import { useTerritory } from '@hooks/queries/useProfile';
import { useIsShortWindow } from '@hooks/useBreakpoints';
import type { DayRoute } from '@models/dayRoute';
import type { LocationFix } from '@models/visit';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const MAP_HEIGHT = 230;
const COMPACT_MAP_HEIGHT = 170;

interface RouteMapProps {
  route: DayRoute;
  position: LocationFix | null;
  onProviderPress: (providerId: string) => void;
}

export function RouteMap({ route, position, onProviderPress }: RouteMapProps): ReactNode {
  const { t } = useTranslation('revisits');
  const styles = useStyles();
  const height = useIsShortWindow() ? COMPACT_MAP_HEIGHT : MAP_HEIGHT;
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
    isSelected: number === route.doneCount + 1,
    onPress: () => onProviderPress(provider.id),
  }));
  return (
    <MapView
      label={t('route.map')}
      fitPoints={[...donePoints, ...remainingPoints]}
      territory={territory?.polygon}
      pins={pins}
      device={position}

      lines={[
        { points: donePoints, color: 'success' as const },
        { points: remainingPoints },
      ].filter((line) => line.points.length > 1)}
      isInteractive={false}
      style={[styles.map, { height }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
}));
