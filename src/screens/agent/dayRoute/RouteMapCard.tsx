import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FullScreenModal } from '@components/ui/FullScreenModal';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useIsShortWindow } from '@hooks/useBreakpoints';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { RouteMap, type RouteMapProps } from './RouteMap';

const MAP_HEIGHT = 230;
const COMPACT_MAP_HEIGHT = 170;

/** A map inside the scrolling screen cannot also pan, so a button opens it full screen. */
export function RouteMapCard(props: RouteMapProps): ReactNode {
  const { t } = useTranslation('revisits');
  const styles = useStyles();
  const height = useIsShortWindow() ? COMPACT_MAP_HEIGHT : MAP_HEIGHT;
  const [isExpanded, setIsExpanded] = useState(false);
  const closeModal = () => setIsExpanded(false);
  const closeAndOpenProvider = (providerId: string) => {
    closeModal();
    props.onProviderPress(providerId);
  };
  return (
    <View>
      <RouteMap {...props} isInteractive={false} style={[styles.map, { height }]} />
      <View style={styles.expandButton}>
        <IconButton
          icon={Maximize2}
          label={t('route.expandMap')}
          onPress={() => setIsExpanded(true)}
        />
      </View>
      <FullScreenModal isOpen={isExpanded} label={t('route.map')} onClose={closeModal}>
        <GestureHandlerRootView>
          <Screen
            header={<ScreenHeader title={t('route.map')} onBack={closeModal} />}
            isScrollable={false}
          >
            <RouteMap {...props} onProviderPress={closeAndOpenProvider} />
          </Screen>
        </GestureHandlerRootView>
      </FullScreenModal>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  // The padding covers the button's hit slop.
  expandButton: { position: 'absolute', top: 0, right: 0, padding: 12 },
}));
