import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { StatusAppearance } from '@components/ui/Badge';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useLastSyncAt } from '@hooks/queries/useProfile';
import { useQueueGroups } from '@hooks/queries/useSyncStatus';
import { useNow } from '@hooks/useNow';
import { useServices } from '@hooks/useServices';
import { formatTimeAgo } from '@i18n/format';
import { isGroupRefused } from '@models/queueSummary';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

const APPEARANCES = {
  refused: { icon: CloudAlert, color: 'warning' },
  offline: { icon: CloudOff, color: 'textSecondary' },
  syncing: { icon: CloudUpload, color: 'info' },
  synced: { icon: CloudCheck, color: 'success' },
} satisfies Record<string, StatusAppearance>;

/** The queued count and the last sync time. It opens Sync status. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const { data: groups = [] } = useQueueGroups();
  const { data: lastSyncAt } = useLastSyncAt();
  const isOffline = useStore(
    useServices().syncStore,
    (state) => state.connectionType === 'none' || state.lastError !== null,
  );

  const onlineState = groups.length > 0 || !lastSyncAt ? 'syncing' : 'synced';
  const state = isOffline ? 'offline' : onlineState;
  const refusedCount = groups.filter(isGroupRefused).length;
  const queuedCount = groups.length - refusedCount;
  const idleStatus =
    refusedCount > 0 ? t('badge.refused', { count: refusedCount }) : t(`badge.${state}`);
  const status = queuedCount > 0 ? t('badge.queued', { count: queuedCount }) : idleStatus;
  return (
    <Touchable
      aria-label={t('badge.label', { status })}
      onPress={() => navigation.navigate('SyncStatus')}
      hitSlop={2}
      style={styles.badge}
    >
      <Icon {...APPEARANCES[refusedCount > 0 ? 'refused' : state]} size={18} />
      <View>
        <Text variant="captionSemiBold">{status}</Text>
        {lastSyncAt ? (
          <Text variant="caption" color="textSecondary">
            {formatTimeAgo(lastSyncAt, now)}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
