import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLocked } from '@hooks/useIsLocked';
import type { Size } from '@models/dimensions';
import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

const MIN_TOP_MARGIN = 56;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  /** Set when title shows a name or other user text. */
  isUserText?: boolean;
  message?: string;
  /** Fixed above the footer, where the user sees it without scrolling. */
  notice?: ReactNode;
  /** Fixed below the scrolling children. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // A native modal would cover the unlock screen.
  const isLocked = useIsLocked();
  if (!isOpen || isLocked) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <OpenSheet {...props} />
      <ToastOutlet />
    </Modal>
  );
}

function OpenSheet({
  onClose,
  title,
  isUserText,
  message,
  notice,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  // ActionSheet repositions only when its own size changes. A size that follows the measured modal
  // makes that happen after a window resize, once ActionSheet has the new height.
  const [modalSize, setModalSize] = useState<Size>(useWindowDimensions());
  const maxHeight = modalSize.height - insets.top - insets.bottom - keyboardHeight - MIN_TOP_MARGIN;

  useEffect(() => sheetRef.current?.show(), []);

  return (
    <GestureHandlerRootView onLayout={(event) => setModalSize(event.nativeEvent.layout)}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        // The Modal handles Back. The library's listener outlives an unmount and would swallow it.
        closeOnPressBack={false}
        onClose={() => onClose()}
        gestureEnabled
        disableElevation
        defaultOverlayOpacity={0.55}
        backdropProps={{ role: 'button', 'aria-label': t('actions.close') }}
        containerStyle={{ ...styles.container, width: modalSize.width }}
        indicatorStyle={styles.indicator}
      >
        <View style={{ maxHeight }}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap={4}>
              <Text role="heading" variant="headline" isUserText={isUserText}>
                {title}
              </Text>
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            </Column>
            {children}
          </ScrollView>
          {Boolean(notice || footer) && (
            <View style={styles.footer}>
              {notice}
              {footer}
            </View>
          )}
        </View>
      </ActionSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  indicator: { width: 40, height: 4, marginTop: 10, backgroundColor: colors.border },
  content: { gap: 16, paddingHorizontal: spacing.screenMargin, paddingTop: 12, paddingBottom: 16 },
  footer: { gap: 10, paddingHorizontal: spacing.screenMargin, paddingTop: 8, paddingBottom: 16 },
}));
