import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Circle, G } from 'react-native-svg';

import { Logo } from '@components/domain/Logo';
import { Screen } from '@components/ui/Screen';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useTheme } from '@theme/theme';

const MIN_SPACIOUS_WINDOW_HEIGHT = 760;

const RINGS = [
  { r: 210, strokeOpacity: 0.16, strokeDasharray: '3 6' },
  { r: 160, strokeOpacity: 0.22 },
  { r: 110, strokeOpacity: 0.4, strokeDasharray: '3 6' },
  { r: 60, strokeOpacity: 0.45 },
];

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** At the bottom of the screen, or after children when they scroll. */
  bottom?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens that ask for a password. */
export function AuthLayout({ title, subtitle, bottom, children }: AuthLayoutProps): ReactNode {
  // The heading shrinks for the keyboard, which would otherwise cover the primary action.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSpacious =
    useWindowDimensions().height >= MIN_SPACIOUS_WINDOW_HEIGHT && !isKeyboardVisible;
  return (
    <Screen header={<RingBackdrop scale={isSpacious ? 1 : 0.55} />}>
      <Column gap={16} style={[styles.content, isSpacious && styles.spaciousContent]}>
        {!isKeyboardVisible && <Logo size={isSpacious ? 64 : 48} />}
        <Column gap={6} style={isSpacious && styles.spaciousHeading}>
          <Text role="heading" variant={isSpacious ? 'display' : 'title'}>
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </Column>
        {children}
      </Column>
      {bottom}
    </Screen>
  );
}

/** The rings of a geofence, around the top right corner. */
function RingBackdrop({ scale }: { scale: number }): ReactNode {
  const { colors, name } = useTheme();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={282 * scale} height={322 * scale} viewBox="0 0 282 322">
        <G
          fill={colors.primary}
          fillOpacity={name === 'dark' ? 0.018 : 0.05}
          stroke={colors.primaryForeground}
        >
          {RINGS.map((ring) => (
            <Circle key={ring.r} cx={212} cy={110} {...ring} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0 },
  content: { flexGrow: 1, paddingVertical: 12 },
  spaciousContent: { paddingTop: 72 },
  spaciousHeading: { marginBottom: 20 },
});
