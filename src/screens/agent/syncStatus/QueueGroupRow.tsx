import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatBytes, formatDuration } from '@i18n/format';
import type { QueueItem } from '@models/queue';
import { isGroupRefused, type QueueGroup } from '@models/queueSummary';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { spacing } from '@theme/layout';
import { RefusedItemActions } from './RefusedItemActions';

const ICONS = { provider: FolderCheck, issue: Flag, message: MessageCircle };

function formatTitle({ kind, title }: QueueGroup, t: TFunction<'sync'>): string {
  return kind === 'provider' ? title || t('groups.hiddenProvider') : t(`groups.${kind}`, { title });
}

function formatSubtitle(
  { items, failedItem, photoCount, sentPhotoCount }: QueueGroup,
  t: TFunction<'sync'>,
): string {
  if (failedItem?.isRefused) {
    return t('notAccepted', { entity: t(`entities.${failedItem.entity}`) });
  }
  if (failedItem && failedItem.nextTryAt > Date.now()) {
    return t('nextTry', { duration: formatDuration(failedItem.nextTryAt - Date.now()) });
  }
  const recordNames = new Set(
    items.filter((item) => item.op !== 'upload').map((item) => t(`entities.${item.entity}`)),
  );
  if (recordNames.size === 0) {
    return t('photoProgress', { index: sentPhotoCount + 1, count: photoCount });
  }
  const contents = [
    ...recordNames,
    ...(photoCount > 0 ? [t('photoCount', { count: photoCount })] : []),
  ].join(', ');
  return contents.charAt(0).toUpperCase() + contents.slice(1);
}

interface QueueGroupRowProps {
  group: QueueGroup;
  onDiscard: (item: QueueItem) => void;
}

export function QueueGroupRow({ group, onDiscard }: QueueGroupRowProps): ReactNode {
  const { t } = useTranslation('sync');
  const { failedItem, sentBytes, totalBytes } = group;
  const isRefused = isGroupRefused(group);
  const title = formatTitle(group, t);
  return (
    <>
      <ListRow
        title={title}
        subtitle={formatSubtitle(group, t)}
        leading={
          <IconTile icon={ICONS[group.kind]} color={sentBytes > 0 ? 'info' : 'textSecondary'} />
        }
        trailing={
          <Text variant="bodySmall" color="textSecondary">
            {formatBytes(totalBytes)}
          </Text>
        }
      />
      {(sentBytes > 0 || failedItem) && (
        <Column style={styles.details}>
          {sentBytes > 0 && (
            <ProgressBar label={title} fraction={sentBytes / totalBytes} color="info" />
          )}
          {failedItem?.lastError && (
            <Notice
              icon={isRefused ? CircleAlert : ClockAlert}
              color={isRefused ? 'error' : 'warning'}
              message={describeSyncFailure(failedItem.lastError, isRefused)}
            />
          )}
          {failedItem && isRefused && (
            <RefusedItemActions item={failedItem} onDiscard={() => onDiscard(failedItem)} />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.gap },
});
