import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@components/ui/Avatar';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useSession } from '@hooks/useServices';
import { formatDay, formatTime } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { spacing } from '@theme/layout';
import { getDayIndex } from '@utils/time';
import { UnreadBadge } from './UnreadBadge';

interface ThreadRowProps {
  thread: Schemas['ThreadSummary'];
  onPress: () => void;
}

function formatPreview(
  { id: agentId, latestMessage: { body, senderId, senderName } }: Schemas['ThreadSummary'],
  reviewerId: string,
  t: TFunction<'messages'>,
): string {
  if (senderId === agentId) {
    return body;
  }
  return senderId === reviewerId
    ? t('inbox.ownPreview', { body })
    : t('inbox.colleaguePreview', { name: senderName, body });
}

export function ThreadRow({ thread, onPress }: ThreadRowProps): ReactNode {
  const { t } = useTranslation('messages');
  const { account } = useSession();
  const { sentAt } = thread.latestMessage;
  const isUnread = thread.unreadCount > 0;
  const isToday = getDayIndex(sentAt) === getDayIndex(Date.now());
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start" style={styles.row}>
        <Avatar name={thread.agentName} />
        <Column gap={2} fills>
          <Row gap={8}>
            <Text variant="bodySemiBold" numberOfLines={1} style={styles.fill}>
              {thread.agentName}
            </Text>
            <Text variant="caption" color={isUnread ? 'primaryForeground' : 'textTertiary'}>
              {isToday ? formatTime(sentAt) : formatDay(sentAt)}
            </Text>
          </Row>
          <Row gap={8} align="flex-start">
            <Text
              variant={isUnread ? 'label' : 'bodySmall'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
              style={styles.fill}
            >
              {formatPreview(thread, account.id, t)}
            </Text>
            {isUnread && <UnreadBadge count={thread.unreadCount} />}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.gap },
  fill: { flex: 1 },
});
