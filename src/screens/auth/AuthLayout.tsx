import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Circle, G } from 'react-native-svg';

import { Logo } from '@components/domain/Logo';
import { Screen } from '@components/ui/Screen';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useTextArea } from '@hooks/useBreakpoints';
import { useTheme } from '@theme/theme';

const MIN_EXPANDED_WINDOW_HEIGHT = 760;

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
  const isExpanded = useTextArea().height >= MIN_EXPANDED_WINDOW_HEIGHT && !isKeyboardVisible;
  return (
    <Screen header={<RingBackdrop scale={isExpanded ? 1 : 0.55} />}>
      <Column gap={16} style={[styles.content, isExpanded && styles.expandedContent]}>
        {!isKeyboardVisible && <Logo size={isExpanded ? 64 : 48} />}
        <Column gap={6} style={isExpanded && styles.expandedHeading}>
          <Text role="heading" variant={isExpanded ? 'display' : 'title'}>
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
  expandedContent: { paddingTop: 72 },
  expandedHeading: { marginBottom: 20 },
});
