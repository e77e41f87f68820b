/** Test data for revisits, issues and messages. */
import type { Schemas } from '@models/apiTypes';
import { DAY_MS, getCurrentTimestamp, toTimestamp } from '@utils/time';
import { AGENT, REVIEWER, TERRITORY } from './builders';

/** Tuesday 19 January 2027, 10:00 in Lagos. */
export const TUESDAY_MORNING = Date.parse('2027-01-19T10:00:00+01:00');

export const MIXED_TEXT = 'Ẹ káàárọ̀ 🙏🏾 <b>Ɗanjuma\'s</b> "shop" &amp; {{100%}}';

export function buildRevisit(
  overrides: Partial<Schemas['RevisitRecord']> = {},
): Schemas['RevisitRecord'] {
  return {
    id: crypto.randomUUID(),
    providerId: 'provider-1',
    dueAt: toTimestamp(Date.now() + DAY_MS),
    reason: 'Collect CAC certificate',
    done: false,
    ...overrides,
  };
}

/** By default, a message from the reviewer. */
export function buildMessage(
  overrides: Partial<Schemas['MessageRecord']> = {},
): Schemas['MessageRecord'] {
  return {
    id: crypto.randomUUID(),
    senderId: REVIEWER.id,
    senderName: REVIEWER.displayName,
    body: 'Can you retake the photo today?',
    sequence: 1,
    sentAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildIssue(
  overrides: Partial<Schemas['IssueDetails']> = {},
): Schemas['IssueDetails'] {
  return {
    id: crypto.randomUUID(),
    agentId: AGENT.id,
    agentName: AGENT.displayName,
    territoryName: TERRITORY.name,
    providerId: null,
    businessName: null,
    mediaId: null,
    isPhotoUploaded: false,
    type: 'access',
    text: 'The market gate is locked',
    state: 'open',
    createdAt: getCurrentTimestamp(),
    acknowledgedAt: null,
    resolvedAt: null,
    resolutionNote: null,
    ...overrides,
  };
}
