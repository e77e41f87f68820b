import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@components/ui/Button';
import { Text } from '@components/ui/Text';
import { useNow } from '@hooks/useNow';
import { formatDay } from '@i18n/format';
import { listFirstMessageIdsOfDays, type Message, type MessageHistory } from '@models/message';
import { spacing } from '@theme/layout';
import { MessageBubble } from './MessageBubble';

// A new message scrolls into view unless the reader is more than 240 dp above the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 240 };

interface MessageListProps extends MessageHistory {
  isOutgoing: (message: Message) => boolean;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
  ref: Ref<FlatList<Message>>;
}

/** Inverted: offset 0 is the newest message, so it stays visible when the keyboard opens. */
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
  const renderMessage = (message: Message) => (
    <View>
      {firstIdsOfDays.has(message.id) && (
        <Text
          role="heading"
          variant="caption"
          color="textTertiary"
          align="center"
          style={styles.daySeparator}
        >
          {formatDay(message.sentAt, now)}
        </Text>
      )}
      <MessageBubble message={message} isOutgoing={isOutgoing(message)} />
    </View>
  );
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
    <FlatList
      ref={ref}
      inverted
      data={[...messages].reverse()}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => renderMessage(item)}
      ListFooterComponent={hasOlderMessages ? loadOlderButton : null}
      onEndReached={hasOlderMessages && !isLoadingOlder ? onLoadOlder : null}
      onEndReachedThreshold={1}
      windowSize={7}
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
