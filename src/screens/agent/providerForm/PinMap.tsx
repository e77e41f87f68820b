import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView, type MapViewProps } from '@components/map/MapView';
import { useTerritory } from '@hooks/queries/useProfile';
import { type Coordinates, toCoordinates } from '@models/geometry';

interface PinMapProps extends Pick<MapViewProps, 'device' | 'isInteractive' | 'onPress' | 'style'> {
  position: Coordinates | null;
  /** Without one, the map shows the whole territory. */
  center: Coordinates | null;
  onPinDragEnd?: (position: Coordinates) => void;
}

export function PinMap({ position, center, onPinDragEnd, ...mapProps }: PinMapProps): ReactNode {
  const { t } = useTranslation('providers');
  const polygon = useTerritory().data?.polygon;
  const pin = position && {
    id: 'pin',
    position,
    name: t('pin.label'),
    isSelected: true,
    onDragEnd: onPinDragEnd,
  };
  return (
    <MapView
      label={t('pin.mapLabel')}
      fitPoints={center ? [center] : (polygon ?? []).map(toCoordinates)}
      territory={polygon}
      pins={pin ? [pin] : []}
      {...mapProps}
    />
  );
}
