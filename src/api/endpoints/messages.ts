import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import { MESSAGE_PAGE_SIZE } from '@models/message';

export function fetchThreadPage(api: ApiClient, offset: number): Promise<Schemas['ThreadPage']> {
  return api.request({ url: '/threads', params: { offset } });
}

export function fetchUnreadMessageCount(api: ApiClient): Promise<Schemas['UnreadMessageCount']> {
  return api.request({ url: '/threads/unread-count' });
}

export function fetchThreadAgents(
  api: ApiClient,
  text: string,
): Promise<Schemas['ThreadAgentPage']> {
  return api.request({ url: '/threads/agents', params: { text } });
}

export function fetchThread(api: ApiClient, agentId: string): Promise<Schemas['ThreadDetails']> {
  return api.request({ url: `/threads/${agentId}` });
}

/** A null beforeSequence requests the newest page. */
export function fetchMessagePage(
  api: ApiClient,
  agentId: string,
  beforeSequence: number | null,
): Promise<Schemas['MessagePage']> {
  return api.request({
    url: `/threads/${agentId}/messages`,
    params: { beforeSequence, limit: MESSAGE_PAGE_SIZE },
  });
}

export function postMessage(
  api: ApiClient,
  agentId: string,
  data: Schemas['ReviewerMessageUpsert'],
): Promise<Schemas['MessageRecord']> {
  return api.request({ method: 'POST', url: `/threads/${agentId}/messages`, data });
}

export function putReadPosition(
  api: ApiClient,
  { agentId, readSequence }: { agentId: string; readSequence: number },
): Promise<Schemas['ThreadDetails']> {
  return api.request({
    method: 'PUT',
    url: `/threads/${agentId}/read-position`,
    data: { readSequence },
  });
}
