import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDistance } from '@i18n/format';
import { computeHaversineDistanceM, listSquareCorners } from '@models/geometry';
import type { Provider } from '@models/provider';
import { GEOFENCE_RADIUS_M } from '@models/visit';
import type { MapLine, MapPin } from './mapContent';
import { MapView, type MapViewProps } from './MapView';

const MAX_NEIGHBOR_COUNT = 6;
const MIN_PIN_SPACING_M = 80;

type MappedProvider = Pick<Provider, 'businessName' | 'lat' | 'lng'>;
type Neighbor = MappedProvider & Pick<Provider, 'id' | 'status'>;

interface CheckInMapProps extends Pick<
  MapViewProps,
  'device' | 'checkIns' | 'territory' | 'fitPadding' | 'edgePadding' | 'isInteractive' | 'style'
> {
  provider: MappedProvider;
  /** Other providers. The nearest few that do not overlap are shown as landmarks. */
  neighbors?: Neighbor[];
}

function buildNeighborPins(provider: MappedProvider, neighbors: Neighbor[]): MapPin[] {
  const nearestFirst = neighbors
    .map((neighbor) => ({ neighbor, distanceM: computeHaversineDistanceM(provider, neighbor) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const shownNeighbors: Neighbor[] = [];
  for (const { neighbor } of nearestFirst) {
    const isClearOfPins = [provider, ...shownNeighbors].every(
      (other) => computeHaversineDistanceM(neighbor, other) >= MIN_PIN_SPACING_M,
    );
    if (isClearOfPins && shownNeighbors.length < MAX_NEIGHBOR_COUNT) {
      shownNeighbors.push(neighbor);
    }
  }
  return shownNeighbors.map((neighbor) => ({
    id: neighbor.id,
    position: neighbor,
    name: neighbor.businessName,
    status: neighbor.status,
    hasLabel: true,
  }));
}

/** A provider's pin and geofence, with the distance to where the phone is or was. */
export function CheckInMap({
  provider,
  neighbors = [],
  device,
  isInteractive = false,
  ...mapProps
}: CheckInMapProps): ReactNode {
  const { t } = useTranslation('map');
  const geofenceCorners = listSquareCorners(provider, GEOFENCE_RADIUS_M);
  const distanceM = device ? computeHaversineDistanceM(device, provider) : 0;
  const lines: MapLine[] =
    device && distanceM > GEOFENCE_RADIUS_M
      ? [{ points: [device, provider], color: 'warning', label: formatDistance(distanceM) }]
      : [];
  const hasLineToSouth = lines.some(({ points }) => points.some(({ lat }) => lat < provider.lat));
  return (
    <MapView
      label={t('providerMap', { name: provider.businessName })}
      fitPoints={geofenceCorners.concat(device ?? [], mapProps.checkIns ?? [])}
      pins={[
        ...buildNeighborPins(provider, neighbors),
        { id: 'provider', position: provider, name: provider.businessName, isSelected: true },
      ]}
      rings={[
        {
          center: provider,
          radiusM: GEOFENCE_RADIUS_M,
          label: formatDistance(GEOFENCE_RADIUS_M),
          isLabelAtTop: hasLineToSouth,
        },
      ]}
      lines={lines}
      device={device}
      isInteractive={isInteractive}
      {...mapProps}
    />
  );
}
