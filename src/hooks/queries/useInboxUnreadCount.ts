import { fetchUnreadMessageCount } from '@api/endpoints/messages';
import { useRemoteQuery } from './useRemoteQuery';

/** For a reviewer: the agents' messages that no reviewer has read. Undefined until it has loaded. */
export function useInboxUnreadCount(): number | undefined {
  const { data } = useRemoteQuery({ key: ['inboxUnreadCount'], load: fetchUnreadMessageCount });
  return data?.count;
}
