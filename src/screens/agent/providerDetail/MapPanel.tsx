import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface MapPanelProps {
  /** A `page` takes all the height that the map can give up; a `sheet` fits its content. */
  variant: 'page' | 'sheet';
  footer?: ReactNode;
  children: ReactNode;
}

/** The lower part of a ProviderMapScreen. */
export function MapPanel({ variant, footer, children }: MapPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, styles[variant], { paddingBottom: insets.bottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, variant === 'page' && styles.footerBorder]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  page: { flexBasis: '100%', backgroundColor: colors.background },
  sheet: { backgroundColor: colors.surface },
  content: { gap: spacing.gap, padding: spacing.screenMargin, paddingBottom: spacing.gap },
  footer: { gap: 10, paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.gap },
  footerBorder: { borderTopWidth: 1, borderColor: colors.border },
}));
