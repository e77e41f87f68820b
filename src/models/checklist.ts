import { MAX_CATEGORY_COUNT } from './category';
import { isIdentityComplete } from './identity';
import {
  DOCUMENT_KINDS,
  findPhoto,
  hasCaption,
  listPortfolioPhotos,
  type Media,
  type MediaKind,
} from './media';
import {
  isDraftState,
  PACKAGE_STEPS,
  type PackageDetails,
  type PackageState,
  type PackageStep,
} from './package';
import { isVisitValid } from './visit';

export const MAX_PORTFOLIO_COUNT = 20;

export type ChecklistStep = 'visit' | 'phone' | PackageStep;

export interface Checklist {
  incompleteSteps: ChecklistStep[];
  isComplete: boolean;
}

export const CHECKLIST_STEPS: ChecklistStep[] = ['visit', 'phone', ...PACKAGE_STEPS];

const PHOTO_KINDS_BY_STEP: Partial<Record<ChecklistStep, readonly MediaKind[]>> = {
  documents: DOCUMENT_KINDS,
  profile: ['profile'],
  portfolio: ['portfolio'],
};

/** The server repeats these rules when it receives the submission. */
export function evaluateChecklist(details: PackageDetails, now: number): Checklist {
  const { categoryIds, latestVisit, media } = details;
  const hasMedia = (kind: MediaKind) => media.some((item) => item.kind === kind);
  const portfolio = listPortfolioPhotos(media);
  const results: Record<ChecklistStep, boolean> = {
    visit: latestVisit !== null && isVisitValid(latestVisit, now),
    phone: details.provider.phone !== null,
    identity: isIdentityComplete(details, now),
    documents: hasMedia('bvn_slip') || hasMedia('nin_card'),
    profile: findPhoto(media, 'profile')?.source === 'camera',
    categories: categoryIds.length >= 1 && categoryIds.length <= MAX_CATEGORY_COUNT,
    portfolio:
      portfolio.length >= 1 &&
      portfolio.length <= MAX_PORTFOLIO_COUNT &&
      portfolio.every(hasCaption),
    consent: details.consentAt !== null && hasMedia('signature'),
  };
  const incompleteSteps = CHECKLIST_STEPS.filter((step) => !results[step]);
  return { incompleteSteps, isComplete: incompleteSteps.length === 0 };
}

/** `ready` is derived and never stored, because a visit expires without any write. */
export function derivePackageState(details: PackageDetails, now: number): PackageState {
  if (!isDraftState(details.state)) {
    return details.state;
  }
  return evaluateChecklist(details, now).isComplete ? 'ready' : 'draft';
}

/**
 * Whether a reviewer asked to fix the photos of step and they are still the submitted ones.
 * Other steps cannot be compared, because Verify now overwrites them in the server's copy.
 */
export function hasUnchangedReturnedPhotos(
  { media, serverCopy }: PackageDetails,
  step: ChecklistStep,
): boolean {
  const kinds = PHOTO_KINDS_BY_STEP[step];
  const returnedSteps: ChecklistStep[] = serverCopy?.reviewSteps ?? [];
  if (!kinds || serverCopy?.state !== 'returned' || !returnedSteps.includes(step)) {
    return false;
  }
  const serializePhotos = (photos: Pick<Media, 'id' | 'kind' | 'caption'>[]) =>
    JSON.stringify(
      photos.filter(({ kind }) => kinds.includes(kind)),
      ['id', 'caption'],
    );
  return serializePhotos(media) === serializePhotos(serverCopy.media);
}
