import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@components/ui/IconButton';
import { Column } from '@components/ui/Stack';
import { MAX_ZOOM, MIN_ZOOM } from '@models/mapRegion';

export const CONTROLS_SIZE = { width: 56, height: 150 };

interface MapControlsProps {
  zoom: number;
  /** Undefined for a map without zoom buttons. */
  onScale?: (scale: number) => void;
  /** Undefined while the map shows its initial view. */
  onReset?: () => void;
}

export function MapControls({ zoom, onScale, onReset }: MapControlsProps): ReactNode {
  const { t } = useTranslation('map');
  return (
    <Column gap={6} style={styles.controls}>
      {onReset && <IconButton icon={Scan} label={t('reset')} onPress={onReset} />}
      {onScale && (
        <>
          <IconButton
            icon={Plus}
            label={t('zoomIn')}
            onPress={() => onScale(2)}
            isDisabled={zoom >= MAX_ZOOM}
          />
          <IconButton
            icon={Minus}
            label={t('zoomOut')}
            onPress={() => onScale(0.5)}
            isDisabled={zoom <= MIN_ZOOM}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute', right: 12, bottom: 30 } });
