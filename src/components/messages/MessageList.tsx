import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/ui/Button';
import { Text } from '@components/ui/Text';
import { useNow } from '@hooks/useNow';
import { formatDay } from '@i18n/format';
import { listFirstMessageIdsOfDays, type Message, type MessageHistory } from '@models/message';
import { spacing } from '@theme/layout';
import { MessageBubble } from './MessageBubble';

// A new message scrolls into view unless the reader is more than 30% of a screen above the end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

interface MessageListProps extends MessageHistory {
  isOutgoing: (message: Message) => boolean;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
  ref: Ref<FlashListRef<Message>>;
}

export function MessageList({
  messages,
  hasOlderMessages,
  isOutgoing,
  isLoadingOlder,
  onLoadOlder,
  ref,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('messages');
  const now = useNow();
  const firstIdsOfDays = listFirstMessageIdsOfDays(messages);
  const loadOlderButton = (
    <Button
      variant="link"
      isCompact
      label={t('loadOlder')}
      isLoading={isLoadingOlder}
      onPress={onLoadOlder}
    />
  );
  return (
    <FlashList
      ref={ref}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => (
        <>
          {firstIdsOfDays.has(item.id) && (
            <Text
              role="heading"
              variant="caption"
              color="textTertiary"
              align="center"
              style={styles.daySeparator}
            >
              {formatDay(item.sentAt, now)}
            </Text>
          )}
          <MessageBubble message={item} isOutgoing={isOutgoing(item)} />
        </>
      )}
      ListHeaderComponent={hasOlderMessages ? loadOlderButton : null}
      onStartReached={hasOlderMessages && !isLoadingOlder ? onLoadOlder : null}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin },
  daySeparator: { paddingTop: 6, paddingBottom: spacing.gap },
});
