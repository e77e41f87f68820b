import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { useTerritory } from '@hooks/queries/useProfile';
import { type Coordinates, isPointInPolygon } from '@models/geometry';

export function OutsideTerritoryNotice({ position }: { position: Coordinates | null }): ReactNode {
  const { t } = useTranslation('providers');
  const { data: territory } = useTerritory();
  if (!position || !territory || isPointInPolygon(position, territory.polygon)) {
    return null;
  }
  return (
    <Notice
      icon={MapPinOff}
      color="warning"
      title={t('pin.outsideTitle')}
      message={t('pin.outsideMessage')}
    />
  );
}
