import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@components/ui/Button';
import { FullScreenModal } from '@components/ui/FullScreenModal';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useProspects } from '@hooks/queries/useProspects';
import type { Coordinates } from '@models/geometry';
import { EMPTY_PROSPECT_FILTER } from '@models/provider';
import type { LocationFix } from '@models/visit';
import { OutsideTerritoryNotice } from './OutsideTerritoryNotice';
import { PinMap } from './PinMap';

const MAX_NEIGHBOR_COUNT = 10;

interface PinPickerProps {
  initialPosition: Coordinates | null;
  device: LocationFix | null;
  onPick: (position: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map, because a map inside the scrolling form cannot also pan. */
export function PinPicker({ initialPosition, device, onPick, onClose }: PinPickerProps): ReactNode {
  const { t } = useTranslation('providers');
  const [pickedPosition, setPickedPosition] = useState<Coordinates | null>(null);
  const position = pickedPosition ?? initialPosition;
  const { data: neighbors } = useProspects(EMPTY_PROSPECT_FILTER, position).query;
  const confirmPosition = () => {
    if (pickedPosition) {
      onPick(pickedPosition);
    }
    onClose();
  };
  const header = (
    <ScreenHeader title={t('pin.pickerTitle')} subtitle={t('pin.pickerHint')} onBack={onClose} />
  );
  const footer = (
    <>
      <OutsideTerritoryNotice position={position} />
      <Button
        label={t(position ? 'pin.confirm' : 'pin.tapFirst')}
        onPress={confirmPosition}
        isDisabled={!position}
      />
    </>
  );
  return (
    <FullScreenModal isOpen label={t('pin.pickerTitle')} onClose={onClose}>
      <GestureHandlerRootView>
        <Screen header={header} footer={footer} isScrollable={false}>
          <PinMap
            position={position}
            center={initialPosition}
            neighbors={neighbors?.slice(0, MAX_NEIGHBOR_COUNT)}
            device={device}
            onPress={setPickedPosition}
            onPinDragEnd={setPickedPosition}
          />
        </Screen>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}
