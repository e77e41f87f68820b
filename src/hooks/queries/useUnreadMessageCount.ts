import { countUnreadMessages } from '@db/repositories/messageRepository';
import { messages } from '@db/schema/messages';
import { storedValues } from '@db/schema/storedValues';
import { useLocalQuery } from './useLocalQuery';

/** For an agent: the unread messages from operations. */
export function useUnreadMessageCount(): number {
  const { data = 0 } = useLocalQuery({
    key: ['unreadMessageCount'],
    tables: [messages, storedValues],
    load: countUnreadMessages,
  });
  return data;
}
