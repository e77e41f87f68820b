import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoPositionNotice } from '@components/domain/NoPositionNotice';
import { RowGroup } from '@components/ui/Card';
import { Chip } from '@components/ui/Chip';
import { FieldLabel } from '@components/ui/Field';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { formatDistance } from '@i18n/format';
import type { ProviderPin } from '@models/provider';
import { MAX_ACCURACY_M } from '@models/visit';
import { OutsideTerritoryNotice } from './OutsideTerritoryNotice';
import { PinMap } from './PinMap';
import { PinPicker } from './PinPicker';
import { usePinFromLocation } from './usePinFromLocation';

interface PinFieldProps {
  pin: ProviderPin | null;
  onChange: (pin: ProviderPin) => void;
}

export function PinField({ pin, onChange }: PinFieldProps): ReactNode {
  const { t } = useTranslation('providers');
  const { location, pinAccuracyM, setPinFromLocation, setPinFromMap } = usePinFromLocation(
    pin,
    onChange,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isWaitingForFix = pinAccuracyM === Infinity;
  const isInaccurate = !isWaitingForFix && pinAccuracyM !== null && pinAccuracyM > MAX_ACCURACY_M;
  const openPicker = () => setIsPickerOpen(true);
  return (
    <Column gap={8}>
      <FieldLabel>{pin ? t(`pinSource.${pin.pinSource}`) : t('pin.none')}</FieldLabel>
      {isWaitingForFix && <NoPositionNotice {...location} />}
      {isInaccurate && (
        <Notice
          icon={TriangleAlert}
          color="warning"
          message={t('pin.lowAccuracy', { distance: formatDistance(pinAccuracyM) })}
        />
      )}
      <OutsideTerritoryNotice position={pin} />
      <RowGroup>
        <PinMap
          position={pin}
          center={pin}
          device={location.fix}
          isInteractive={false}
          onPress={openPicker}
          style={styles.map}
        />
      </RowGroup>
      <Row gap={8} wraps>
        <Chip
          role="button"
          icon={LocateFixed}
          label={t('pin.usePosition')}
          onPress={setPinFromLocation}
        />
        <Chip role="button" icon={MapIcon} label={t('pin.choose')} onPress={openPicker} />
      </Row>
      {isPickerOpen && (
        <PinPicker
          initialPosition={pin}
          device={location.fix}
          onPick={setPinFromMap}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 132 } });
