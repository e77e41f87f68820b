import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView, type MapViewProps } from '@components/map/MapView';
import { useTerritory } from '@hooks/queries/useProfile';
import { type Coordinates, toCoordinates } from '@models/geometry';
import type { ProviderSummary } from '@models/provider';

interface PinMapProps extends Pick<MapViewProps, 'device' | 'isInteractive' | 'onPress' | 'style'> {
  position: Coordinates | null;
  /** Without one, the map shows the whole territory. */
  center: Coordinates | null;
  /** Other providers, as landmarks. */
  neighbors?: ProviderSummary[];
  onPinDragEnd?: (position: Coordinates) => void;
}

export function PinMap({
  position,
  center,
  neighbors = [],
  onPinDragEnd,
  ...mapProps
}: PinMapProps): ReactNode {
  const { t } = useTranslation('providers');
  const polygon = useTerritory().data?.polygon;
  const pin = position && {
    id: 'pin',
    position,
    name: t('pin.label'),
    isSelected: true,
    onDragEnd: onPinDragEnd,
  };
  const neighborPins = neighbors.map((neighbor) => ({
    id: neighbor.id,
    position: neighbor,
    name: neighbor.businessName,
    status: neighbor.status,
    hasLabel: true,
  }));
  return (
    <MapView
      label={t('pin.mapLabel')}
      fitPoints={center ? [center] : (polygon ?? []).map(toCoordinates)}
      territory={polygon}
      pins={pin ? [...neighborPins, pin] : neighborPins}
      {...mapProps}
    />
  );
}
