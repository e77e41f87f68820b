import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/ui/IconButton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { darkColors } from '@theme/colors';
import { radii, spacing } from '@theme/layout';

interface PhotoScreenLayoutProps {
  title: string;
  onClose: () => void;
  /** One IconButton. */
  trailing?: ReactNode;
  /** The controls, fixed at the bottom. */
  panel?: ReactNode;
  children: ReactNode;
}

/** The frame of the camera and of the photo viewer. It is dark in both themes. */
export function PhotoScreenLayout({
  title,
  onClose,
  trailing,
  panel,
  children,
}: PhotoScreenLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.header}>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        <Text role="heading" variant="heading" align="center" style={styles.fill}>
          {title}
        </Text>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
      <View style={styles.fill}>{children}</View>
      {panel && (
        <Column style={[styles.panel, { paddingBottom: insets.bottom + spacing.gap }]}>
          {panel}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  header: { paddingHorizontal: spacing.screenMargin, paddingTop: 8, paddingBottom: spacing.gap },
  fill: { flex: 1 },
  trailing: { width: 44 },
  panel: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: darkColors.surface,
  },
});
