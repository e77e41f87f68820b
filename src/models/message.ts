import { getDayIndex } from '@utils/time';
import type { Schemas } from './apiTypes';

/** The limit of a message and of an issue's description. */
export const MAX_TEXT_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 40;

export interface Message extends Omit<Schemas['MessageRecord'], 'sequence'> {
  /** The server's arrival order; null until the server has the message. */
  sequence: number | null;
  syncState: 'queued' | 'sent' | 'refused';
}

/** The loaded part of a thread. */
export interface MessageHistory {
  /** Oldest first. */
  messages: Message[];
  hasOlderMessages: boolean;
}

/** Counts as the server does: code points, without leading and trailing white space. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** A queued message dated in the past by a wrong device clock starts no day. */
export function listFirstMessageIdsOfDays(messages: Message[]): Set<string> {
  const ids = new Set<string>();
  let latestDayIndex = -Infinity;
  for (const { id, sentAt } of messages) {
    if (getDayIndex(sentAt) > latestDayIndex) {
      latestDayIndex = getDayIndex(sentAt);
      ids.add(id);
    }
  }
  return ids;
}
