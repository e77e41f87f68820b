import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@components/ui/Button';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useIsLocked } from '@hooks/useIsLocked';
import type { Coordinates } from '@models/geometry';
import type { LocationFix } from '@models/visit';
import { OutsideTerritoryNotice } from './OutsideTerritoryNotice';
import { PinMap } from './PinMap';

interface PinPickerProps {
  initialPosition: Coordinates | null;
  device: LocationFix | null;
  onPick: (position: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map, because a map inside the scrolling form cannot also pan. */
export function PinPicker({ initialPosition, device, onPick, onClose }: PinPickerProps): ReactNode {
  const { t } = useTranslation('providers');
  const isLocked = useIsLocked();
  const [pickedPosition, setPickedPosition] = useState<Coordinates | null>(null);
  const position = pickedPosition ?? initialPosition;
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
    <Modal
      visible={!isLocked}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('pin.pickerTitle')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen header={header} footer={footer} isScrollable={false}>
          <PinMap
            position={position}
            center={initialPosition}
            device={device}
            onPress={setPickedPosition}
            onPinDragEnd={setPickedPosition}
          />
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
