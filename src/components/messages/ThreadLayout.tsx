import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useRef } from 'react';
import { type FlatList, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import type { MessageHistoryQuery } from '@hooks/queries/useMessageHistory';
import type { Message } from '@models/message';
import { spacing } from '@theme/layout';
import { MessageComposer, type MessageComposerProps } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadLayoutProps {
  header: ReactNode;
  notice: ReactNode;
  empty: ReactNode;
  history: MessageHistoryQuery;
  isOutgoing: (message: Message) => boolean;
  /** Null makes the thread read-only. */
  composer: MessageComposerProps | null;
}

/** A thread screen. It shrinks above the keyboard, so the composer and last message stay visible. */
export function ThreadLayout({
  header,
  notice,
  empty,
  history: { query, loadOlder, isLoadingOlder },
  isOutgoing,
  composer,
}: ThreadLayoutProps): ReactNode {
  const listRef = useRef<FlatList<Message>>(null);
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const sendAndScroll = async (text: string) => {
    await composer?.onSend(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Outside a tab, Screen pads the bottom inset, which the open keyboard covers.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={styles.screen}
    >
      <Screen header={header} toolbar={notice} isScrollable={false}>
        {query.data?.messages.length ? (
          <MessageList
            ref={listRef}
            {...query.data}
            isOutgoing={isOutgoing}
            isLoadingOlder={isLoadingOlder}
            onLoadOlder={loadOlder}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}
          >
            <QueryView query={query} skeleton={<ThreadSkeleton />}>
              {() => empty}
            </QueryView>
          </ScrollView>
        )}
        {composer && <MessageComposer {...composer} onSend={sendAndScroll} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
