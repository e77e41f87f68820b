import MapPinCheck from 'lucide-react-native/icons/map-pin-check';

import {
  PACKAGE_STATE_APPEARANCES,
  VERIFICATION_APPEARANCES,
} from '@components/domain/StatusBadges';
import type { StatusAppearance } from '@components/ui/Badge';
import type { TimelineEntry } from '@components/ui/Timeline';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { Schemas } from '@models/apiTypes';
import { isDraftState, type PackageDetails } from '@models/package';
import { countUploads } from '@models/packageSummary';
import { joinDetails } from '@utils/text';
import { toEpochMs } from '@utils/time';

type PackageEvent = Schemas['PackageEventRecord'];

const t = i18n.getFixedT(null, ['packages', 'common']);

/** Lists the device's unsent state, then the server's events, latest first. */
export function buildTimelineEntries(details: PackageDetails): TimelineEntry[] {
  // A check-in is recorded with its submission, which can be after a later verification.
  const events = [...listEvents(details)].sort(
    (first, second) => toEpochMs(first.at) - toEpochMs(second.at),
  );
  const submissions = events.filter(({ kind }) => kind === 'submitted');
  const entries = events.map((event): TimelineEntry => ({
    ...getAppearance(event),
    title: t(`events.${submissions.indexOf(event) > 0 ? 'resubmitted' : event.kind}`),
    subtitle: joinDetails(
      formatDayAndTime(event.at),
      event === submissions.at(-1) && describeUploads(details),
      event.kind === 'checked_in' && describeDistance(event, details),
      event.verification && t(`common:verification.${event.verification}`),
      event.reason,
    ),
  }));
  if (details.state === 'queued' || isDraftState(details.state)) {
    const localState = details.state === 'queued' ? 'queued' : 'draft';
    entries.push({
      ...PACKAGE_STATE_APPEARANCES[localState],
      title: t(`events.${localState}`),
      subtitle: formatDayAndTime(details.updatedAt),
    });
  }
  return entries.reverse();
}

/** The server records the check-in with the first submission. Until then the device supplies it. */
function listEvents({ serverCopy, latestVisit }: PackageDetails): PackageEvent[] {
  const events = serverCopy?.events ?? [];
  if (!latestVisit || events.some(({ kind }) => kind === 'checked_in')) {
    return events;
  }
  const { at, flagReason: reason } = latestVisit;
  return [{ kind: 'checked_in', at, reason, steps: [], verification: null }, ...events];
}

function getAppearance({ kind, reason, verification }: PackageEvent): StatusAppearance {
  switch (kind) {
    case 'checked_in':
      return { icon: MapPinCheck, color: reason ? 'warning' : 'success' };
    case 'verified':
      return VERIFICATION_APPEARANCES[verification ?? 'pending'];
    case 'opened':
      return PACKAGE_STATE_APPEARANCES.in_review;
    default:
      return PACKAGE_STATE_APPEARANCES[kind];
  }
}

/** Returns null while the device's photos can differ from the submitted ones. */
function describeUploads(details: PackageDetails): string | null {
  const { photoCount, uploadedPhotoCount } = countUploads(details);
  return details.state === details.serverCopy?.state
    ? t('photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount })
    : null;
}

function describeDistance(event: PackageEvent, { latestVisit }: PackageDetails): string | null {
  return latestVisit?.at === event.at
    ? t('events.distance', { distance: formatDistance(latestVisit.distanceM) })
    : null;
}
