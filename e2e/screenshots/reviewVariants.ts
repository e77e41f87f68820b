/** Each function edits a returned package's review in place, to show another state. */
import { MAX_PORTFOLIO_COUNT } from '@models/checklist';
import type { PackageReview } from '@models/review';

export function markInReview(review: PackageReview): void {
  review.package.state = 'in_review';
  review.package.decidedAt = null;
  review.queuePosition = { index: 2, totalCount: 14 };
}

export function markUploading(review: PackageReview): void {
  markInReview(review);
  review.registryValues = [];
  for (const check of review.package.checks) {
    check.status = 'pending';
  }
  for (const media of review.package.media) {
    media.isUploaded = media.kind === 'signature' || media.kind === 'profile';
  }
}

export function markResubmitted(review: PackageReview): void {
  markInReview(review);
  const { nin, media } = review.package;
  review.changes = {
    steps: ['identity', 'documents'],
    identity: [{ field: 'nin', previous: '70000007731', current: nin }],
    addedCategoryIds: [],
    removedCategoryIds: [],
    addedMediaIds: media.filter(({ kind }) => kind === 'nin_card').map(({ id }) => id),
  };
}

export function markRisky(review: PackageReview): void {
  markInReview(review);
  review.provider.businessName = 'Ọláyínká Ọ̀ṣúndáre Aṣọ-Òkè and Bridal Couture';
  review.package = {
    ...review.package,
    fullName: 'Ɗanjuma Ọláyínká Ọ̀ṣúndáre-Ƙofa',
    dob: '1988-12-03',
    cacNumber: 'BN2841190',
    verification: 'mismatch',
    checks: [
      { kind: 'bvn', status: 'error', reasons: ['partner_unavailable'], checkedAt: null },
      { kind: 'nin', status: 'mismatch', reasons: ['dob_transposed'], checkedAt: null },
      { kind: 'cac', status: 'mismatch', reasons: ['business_inactive'], checkedAt: null },
    ],
  };
  review.registryValues = [
    { kind: 'nin', name: 'DANJUMA OLAYINKA OSUNDARE-KOFA', dob: '1988-03-12', status: null },
    {
      kind: 'cac',
      name: 'OLAYINKA OSUNDARE ASO-OKE & BRIDAL COUTURE',
      dob: null,
      status: 'Not Active',
    },
  ];
  const providers = [{ id: review.provider.id, businessName: 'Halima Stitches' }];
  review.riskSignals = [
    { kind: 'duplicate', field: 'phone', providers, hasMore: false },
    { kind: 'far_from_pin', distanceM: 310, accuracyM: 8, reason: 'Provider has moved' },
    { kind: 'impossible_travel', distanceM: 42_000, seconds: 540 },
  ];
}

/** A copy's id is the original's followed by `~` and an index. */
export function fillPortfolio(review: PackageReview): void {
  markInReview(review);
  const { media } = review.package;
  const photos = media.filter(({ kind }) => kind === 'portfolio');
  const copies = Array.from({ length: MAX_PORTFOLIO_COUNT }, () => photos).flat();
  review.package.media = [
    ...media.filter(({ kind }) => kind !== 'portfolio'),
    ...copies.slice(0, MAX_PORTFOLIO_COUNT).map((photo, index) => ({
      ...photo,
      id: `${photo.id}~${index}`,
      caption: `${index + 1}. ${index % 4 === 0 ? 'Aṣọ-òkè and gèlè for a wedding in Ọ̀yọ́, made to measure' : photo.caption}`,
    })),
  ];
}

export function markHidden(review: PackageReview): void {
  review.provider.deletionRequested = true;
}
