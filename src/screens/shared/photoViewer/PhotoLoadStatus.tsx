import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { usePhotoUri } from '@hooks/queries/usePhotoUri';
import { spacing } from '@theme/layout';
import { useTheme } from '@theme/theme';

/** Floats over the thumbnail until the full-size photo has loaded. */
export function PhotoLoadStatus({ mediaId }: { mediaId: string }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { colors } = useTheme();
  const { isSuccess, error, refetch } = usePhotoUri(mediaId, 'content');
  if (isSuccess) {
    return null;
  }
  return (
    <Card aria-live="polite" style={styles.status}>
      {error ? <Icon icon={CloudOff} /> : <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {t(error ? 'viewer.loadFailed' : 'viewer.loading')}
      </Text>
      {error && <Button isCompact label={t('common:actions.retry')} onPress={refetch} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    bottom: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
  },
  message: { flex: 1 },
});
