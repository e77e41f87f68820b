import type { Schemas } from './apiTypes';
import type { Identity } from './identity';
import type { Media } from './media';
import type { Provider } from './provider';
import type { Visit } from './visit';

export type PackageState = Schemas['PackageState'];
export type PackageStep = Schemas['PackageStep'];
export type EditorStep = PackageStep | 'review';
export type PackageRecord = Schemas['PackageRecord'];
export type VerificationStatus = Schemas['VerificationStatus'];

export const PACKAGE_STEPS: PackageStep[] = [
  'identity',
  'documents',
  'profile',
  'categories',
  'portfolio',
  'consent',
];

/** The fields that the agent edits. */
export interface PackageFields extends Identity {
  categoryIds: string[];
  /** When the agent confirmed reading the privacy notice to the provider. */
  noticeReadAt: string | null;
  consentAt: string | null;
  consentNoticeVersion: string | null;
}

export interface Package extends PackageFields {
  id: string;
  providerId: string;
  state: PackageState;
  /** The server version that this copy started from; 0 before the first push. */
  baseVersion: number;
  /** True from an edit until the next Submit. The server's copy does not replace such a row. */
  hasUnsentEdits: boolean;
  /** True while the app shows "updated elsewhere". */
  hasConflict: boolean;
  /** The source of verification, the review fields and the timeline. */
  serverCopy: PackageRecord | null;
  /** The latest server version that the agent has opened. */
  seenVersion: number;
  createdAt: string;
  updatedAt: string;
}

export interface PackageDetails extends Package {
  provider: Provider;
  media: Media[];
  /** The agent's own latest visit to the provider. */
  latestVisit: Visit | null;
}

const ALLOWED_TRANSITIONS: Record<PackageState, PackageState[]> = {
  draft: ['ready'],
  ready: ['draft', 'queued'],
  queued: ['draft', 'submitted'],
  submitted: ['in_review'],
  in_review: ['approved', 'rejected', 'returned'],
  returned: ['draft', 'rejected'],
  approved: [],
  rejected: [],
};

export function canTransition(fromState: PackageState, toState: PackageState): boolean {
  return ALLOWED_TRANSITIONS[fromState].includes(toState);
}

export function isDraftState(state: PackageState): boolean {
  return state === 'draft' || state === 'ready';
}

export function isEditableState(state: PackageState): boolean {
  return isDraftState(state) || state === 'returned';
}

export function isFinalState(state: PackageState): boolean {
  return ALLOWED_TRANSITIONS[state].length === 0;
}
