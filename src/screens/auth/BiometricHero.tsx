import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon } from '@components/ui/Icon';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useIsShortWindow } from '@hooks/useBreakpoints';
import { useTheme } from '@theme/theme';

const ILLUSTRATION_SIZE = 216;
const COMPACT_ILLUSTRATION_SIZE = 104;

/** A fingerprint inside rings, above a title and a sentence. */
export function BiometricHero({ title, message }: { title: string; message: string }): ReactNode {
  const { colors } = useTheme();
  const size = useIsShortWindow() ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  return (
    <Column gap={8} align="center" justify="center" style={styles.hero}>
      <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
          <G fill={colors.primary} fillOpacity={0.05} stroke={colors.primaryForeground}>
            <Circle cx={100} cy={100} r={98} strokeOpacity={0.2} />
            <Circle cx={100} cy={100} r={72} strokeOpacity={0.5} strokeDasharray="3 6" />
          </G>
          <Circle cx={100} cy={100} r={46} fill={colors.primary} />
        </Svg>
        <Icon icon={FingerprintPattern} color="onPrimary" size={size / 4} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingVertical: 12 },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
});
