import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckInMap } from '@components/map/CheckInMap';
import type { DevicePosition } from '@components/map/mapContent';
import { Row } from '@components/ui/Stack';
import { useTerritory } from '@hooks/queries/useProfile';
import type { Provider, ProviderSummary } from '@models/provider';
import { MIN_TOUCH_TARGET, radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const MIN_MAP_HEIGHT_FRACTION = 0.36;
const CONTROL_INSET = spacing.screenMargin + MIN_TOUCH_TARGET + spacing.gap;

interface ProviderMapScreenProps {
  provider: Provider;
  device: DevicePosition | null;
  /** Other providers, as landmarks. */
  neighbors?: ProviderSummary[];
  /** Icon buttons, shown over the top corners of the map. */
  controls: ReactNode;
  /** A panel with rounded top corners. The map takes the height that it leaves. */
  children: ReactNode;
}

export function ProviderMapScreen({
  provider,
  device,
  neighbors,
  controls,
  children,
}: ProviderMapScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height * MIN_MAP_HEIGHT_FRACTION;
  const { data: territory } = useTerritory();
  return (
    <View style={styles.screen}>
      <Row justify="space-between" style={[styles.controls, { top: insets.top }]}>
        {controls}
      </Row>
      <CheckInMap
        provider={provider}
        device={device}
        territory={territory?.polygon}
        neighbors={neighbors}
        fitPadding={{ top: insets.top + spacing.gap, left: CONTROL_INSET, right: CONTROL_INSET }}
        edgePadding={{ bottom: radii.sheet }}
        style={[styles.map, { flexBasis: mapHeight }]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flexGrow: 1, marginBottom: -radii.sheet },
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    marginTop: 8,
    pointerEvents: 'box-none',
  },
}));
