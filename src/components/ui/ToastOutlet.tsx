import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useIsLocked } from '@hooks/useIsLocked';
import { useServices } from '@hooks/useServices';
import { darkColors } from '@theme/colors';
import { CONTROL_HEIGHT, MOTION_DURATION_MS, radii, spacing } from '@theme/layout';
import { ThemeContext, themes } from '@theme/theme';
import type { StatusAppearance } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useIsTopmostOverlay } from './useIsTopmostOverlay';

const HEADER_HEIGHT = 68;

const APPEARANCES = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'error' },
  info: { icon: Info, color: 'info' },
} satisfies Record<string, StatusAppearance>;

/**
 * Draws the current toast below the header, clear of its buttons, the keyboard and the primary
 * action. A native modal covers the app's outlet, so each modal renders one of its own.
 */
export function ToastOutlet(): ReactNode {
  const { toastStore } = useServices();
  const toast = useStore(toastStore, (state) => state.toast);
  const isLocked = useIsLocked();
  const isTopmost = useIsTopmostOverlay();
  const insets = useSafeAreaInsets();

  if (!toast || isLocked || !isTopmost) {
    return null;
  }
  const { action, kind = 'success', message } = toast;
  const runAction = () => {
    toastStore.setState({ toast: null });
    action?.onPress();
  };
  return (
    <ThemeContext value={themes.dark}>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}
      >
        <Row gap={10} fills style={styles.message}>
          <Icon {...APPEARANCES[kind]} />
          <Text variant="labelSemiBold" style={styles.text}>
            {message}
          </Text>
        </Row>
        {action && <Button variant="link" isCompact label={action.label} onPress={runAction} />}
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: darkColors.surfaceVariant,
    boxShadow: '0 6px 20px #00000040',
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: spacing.cardPadding, paddingVertical: 10, pointerEvents: 'none' },
  text: { flex: 1 },
});
