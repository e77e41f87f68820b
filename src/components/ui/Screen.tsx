import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

// Leaves room for the error text below the focused field.
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the header: a search field, filters or a notice. */
  toolbar?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a map, which gets the full width and scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe areas, margins and keyboard avoidance. */
export function Screen({
  header,
  toolbar,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = tabBarHeight !== undefined;
  const padding = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View style={[styles.screen, padding]}>
      {header}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={[styles.footer, !isTab && styles.footerBorder]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.gap,
  },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.screenMargin,
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.gap,
    backgroundColor: colors.background,
  },
  footerBorder: { borderTopWidth: 1, borderColor: colors.border },
}));
