import type { Schemas } from './apiTypes';
import type { CheckResult } from './identityChecks';
import { DOCUMENT_KINDS, type MediaKind } from './media';
import type { PackageStep } from './package';

export type PackageReview = Schemas['PackageReview'];
export type RiskSignal = PackageReview['riskSignals'][number];
export type ReviewEvent = Schemas['ReviewEvent'];
export type ReviewMedia = Schemas['MediaRecord'];
export type PackageDecision = Schemas['PackageDecision'];
export type DecisionKind = PackageDecision['decision'];
export type PresetReturnReason = Exclude<Schemas['ReturnReasonCode'], 'other'>;

/** The profile photo comes first, so that it is shown beside the ID. */
export const IDENTITY_MEDIA_KINDS: MediaKind[] = ['profile', ...DOCUMENT_KINDS];

export const RETURN_REASON_STEPS: Record<PresetReturnReason, PackageStep> = {
  document_unreadable: 'documents',
  identity_mismatch: 'identity',
  profile_unclear: 'profile',
  portfolio_insufficient: 'portfolio',
  wrong_category: 'categories',
  consent_invalid: 'consent',
};

/** Lists the package's photos in the order of kinds. */
export function listReviewMedia(review: PackageReview, kinds: MediaKind[]): ReviewMedia[] {
  return kinds.flatMap((kind) => review.package.media.filter((media) => media.kind === kind));
}

export function countUploadedMedia(review: PackageReview): number {
  return review.package.media.filter(({ isUploaded }) => isUploaded).length;
}

export function listUnmatchedChecks(review: PackageReview): CheckResult[] {
  return review.package.checks.filter(({ status }) => status !== 'match');
}

export function findLatestEvent(
  review: PackageReview,
  kind: ReviewEvent['kind'],
): ReviewEvent | undefined {
  return review.history.filter((event) => event.kind === kind).at(-1);
}
