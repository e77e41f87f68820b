import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@components/ui/Badge';
import { Icon } from '@components/ui/Icon';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useSession } from '@hooks/useServices';
import { formatTime } from '@i18n/format';
import type { Message } from '@models/message';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { joinDetails } from '@utils/text';

const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  message: Message;
  /** True for the viewer's side of the thread, which for a reviewer includes their colleagues. */
  isOutgoing: boolean;
}

export function MessageBubble({ message, isOutgoing }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={4} align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.message}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
        <Text selectable color={isOutgoing ? 'onPrimary' : 'textPrimary'}>
          {message.body}
        </Text>
      </View>
      <Row gap={4}>
        <MessageCaption message={message} isOutgoing={isOutgoing} />
      </Row>
    </Column>
  );
}

function MessageCaption({ message, isOutgoing }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useNavigation();
  const { account } = useSession();
  switch (message.syncState) {
    case 'refused':
      return (
        <Touchable hitSlop={12} onPress={() => navigation.navigate('SyncStatus')}>
          <Badge icon={CircleAlert} color="error" label={t('delivery.refused')} />
        </Touchable>
      );
    case 'queued':
      return (
        <>
          <Icon icon={Clock} size={13} color="textTertiary" />
          <Text variant="caption" color="textTertiary">
            {t('delivery.queued')}
          </Text>
        </>
      );
    case 'sent':
      return (
        <>
          <Text variant="caption" color="textTertiary" style={styles.caption}>
            {joinDetails(
              message.senderId !== account.id && message.senderName,
              formatTime(message.sentAt),
            )}
          </Text>
          {isOutgoing && (
            <View accessible role="img" aria-label={t('delivery.sent')}>
              <Icon icon={Check} size={14} color="textTertiary" />
            </View>
          )}
        </>
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  message: { paddingBottom: 10 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  incoming: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  caption: { flexShrink: 1 },
}));
