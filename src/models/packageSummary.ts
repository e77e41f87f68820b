/** What the lists on Home and Packages show about a package. */
import { DAY_MS, toEpochMs } from '@utils/time';
import {
  isDraftState,
  PACKAGE_STEPS,
  type PackageDetails,
  type PackageState,
  type PackageStep,
} from './package';
import type { Provider } from './provider';
import type { SyncFailure } from './queue';
import type { QueueGroup } from './queueSummary';
import { MAX_VISIT_AGE_MS } from './visit';

const VISIT_EXPIRY_WARNING_MS = 2 * DAY_MS;

/** A ready package is stored, counted and filtered as a draft. */
export type StoredPackageState = Exclude<PackageState, 'ready'>;
export type PackageCounts = Partial<Record<PackageState, number>>;

export interface PackageSummary {
  id: string;
  state: PackageState;
  provider: Pick<Provider, 'id' | 'businessName' | 'categoryIds'>;
  hasConflict: boolean;
  hasUnseenDecision: boolean;
  /** Differs from state while the device has unsent work. */
  serverState: PackageState | null;
  reviewReason: string | null;
  lastEventAt: string;
  latestVisitAt: string | null;
  photoCount: number;
  uploadedPhotoCount: number;
}

export type UploadCounts = Pick<PackageSummary, 'state' | 'photoCount' | 'uploadedPhotoCount'>;

export interface PackageListEntry extends PackageSummary {
  /** Loaded only for a draft, whose row shows its checklist. */
  draft: PackageDetails | null;
}

export interface PackageFilter {
  state: PackageState | undefined;
  text: string;
}

export type RequiredAction =
  | { kind: 'conflict' }
  | { kind: 'refused'; failure: SyncFailure }
  | { kind: 'returned' }
  | { kind: 'reopened' }
  | { kind: 'visit_expiring'; remainingMs: number };

/** Work that is not approved yet. Queued work is not among the server's submissions either. */
export interface PendingCounts {
  awaitingReviewCount: number;
  queuedCount: number;
}

export function getPendingCounts(counts: PackageCounts): PendingCounts {
  return {
    awaitingReviewCount: (counts.submitted ?? 0) + (counts.in_review ?? 0),
    queuedCount: counts.queued ?? 0,
  };
}

export function countUploads({ state, media }: PackageDetails): UploadCounts {
  const uploadedPhotos = media.filter((photo) => photo.uploadState === 'uploaded');
  return { state, photoCount: media.length, uploadedPhotoCount: uploadedPhotos.length };
}

export function hasPendingUploads({
  state,
  photoCount,
  uploadedPhotoCount,
}: UploadCounts): boolean {
  return ['queued', 'submitted', 'in_review'].includes(state) && uploadedPhotoCount < photoCount;
}

/** Returns the steps that a reviewer named, in the editor's order. */
export function sortSteps(steps: PackageStep[]): PackageStep[] {
  return PACKAGE_STEPS.filter((step) => steps.includes(step));
}

/** Finds the refusal of the package, of one of its photos, or of a row that it waits for. */
export function findRefusal(packageId: string, queueGroups: QueueGroup[]): SyncFailure | null {
  const items = queueGroups.flatMap((group) => (group.failedItem?.isRefused ? group.items : []));
  const requiredIds = items
    .map((item) => [item.entityId, ...item.dependencyIds])
    .filter((ids) => ids.includes(packageId))
    .flat();
  return (
    items.find((item) => item.isRefused && requiredIds.includes(item.entityId))?.lastError ?? null
  );
}

/** A refused package may still pass the checklist, but it is not ready to send. */
export function getDisplayedState(state: PackageState, isRefused: boolean): PackageState {
  return isRefused && state === 'ready' ? 'draft' : state;
}

/** Returns the most urgent reason why the package needs the agent, or null. */
export function findRequiredAction(
  summary: PackageSummary,
  queueGroups: QueueGroup[],
  now: number,
): RequiredAction | null {
  if (summary.hasConflict) {
    return { kind: 'conflict' };
  }
  if (summary.state === 'returned') {
    return { kind: 'returned' };
  }
  const failure = findRefusal(summary.id, queueGroups);
  if (failure) {
    return { kind: 'refused', failure };
  }
  if (!isDraftState(summary.state)) {
    return null;
  }
  const remainingMs = toEpochMs(summary.latestVisitAt ?? 0) + MAX_VISIT_AGE_MS - now;
  if (remainingMs > 0 && remainingMs <= VISIT_EXPIRY_WARNING_MS) {
    return { kind: 'visit_expiring', remainingMs };
  }
  return summary.serverState === 'returned' ? { kind: 'reopened' } : null;
}
