/** The second line of each checklist row. */
import { formatDayAndTime, formatDistance } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { ChecklistStep } from '@models/checklist';
import { listInvalidFields, validateIdentity } from '@models/identity';
import {
  DOCUMENT_KINDS,
  findPhoto,
  hasCaption,
  listPortfolioPhotos,
  type Media,
} from '@models/media';
import type { PackageDetails } from '@models/package';
import { joinDetails } from '@utils/text';

const t = i18n.getFixedT(null, ['editor', 'common']);

function appendDefect(label: string, photo: Media | undefined): string {
  return photo?.qualityDefect ? t(`review.defects.${photo.qualityDefect}`, { label }) : label;
}

export function describeCompleteStep(
  step: Exclude<ChecklistStep, 'phone'>,
  { bvn, nin, consentAt, latestVisit, media }: PackageDetails,
  categoryNames: string,
): string {
  switch (step) {
    case 'visit':
      return joinDetails(
        latestVisit && formatDayAndTime(latestVisit.at),
        latestVisit &&
          i18n.t('providers:visits.fromPin', { distance: formatDistance(latestVisit.distanceM) }),
        latestVisit?.flagged && t('review.flagged'),
      );
    case 'identity':
      return t('review.numbers', { bvn: bvn.slice(-4), nin: nin.slice(-4) });
    case 'documents':
      return DOCUMENT_KINDS.flatMap((kind) => findPhoto(media, kind) ?? [])
        .map((photo) => appendDefect(t(`common:mediaKind.${photo.kind}`), photo))
        .join(', ');
    case 'profile':
      return appendDefect(t('review.profileTaken'), findPhoto(media, 'profile'));
    case 'categories':
      return categoryNames;
    case 'portfolio':
      return t('review.photoCount', { count: listPortfolioPhotos(media).length });
    case 'consent':
      return joinDetails(t('review.signed'), consentAt && formatDayAndTime(consentAt));
  }
}

export function describeIncompleteStep(step: ChecklistStep, details: PackageDetails): string {
  if (step === 'identity') {
    const fields = listInvalidFields(validateIdentity(details, Date.now()))
      .map((field) => t(`identity.names.${field}`))
      .join(', ');
    return t('review.needs.identity', { fields });
  }
  if (step === 'visit' && details.latestVisit) {
    return t('review.needs.expiredVisit');
  }
  const uncaptionedPhotos = listPortfolioPhotos(details.media).filter(
    (photo) => !hasCaption(photo),
  );
  if (step === 'portfolio' && uncaptionedPhotos.length > 0) {
    return t('review.needs.captions', { count: uncaptionedPhotos.length });
  }
  return t(`review.needs.${step}`);
}
