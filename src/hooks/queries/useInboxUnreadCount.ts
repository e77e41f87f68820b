import { fetchUnreadMessageCount } from '@api/endpoints/messages';
import { useRemoteQuery } from './useRemoteQuery';

/** For a reviewer: the agents' messages that no reviewer has read. */
export function useInboxUnreadCount(): number {
  const { data } = useRemoteQuery({ key: ['inboxUnreadCount'], load: fetchUnreadMessageCount });
  return data?.count ?? 0;
}
