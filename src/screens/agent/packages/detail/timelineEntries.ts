import { buildEventEntries } from '@components/domain/packageEvents';
import { PACKAGE_STATE_APPEARANCES } from '@components/domain/StatusBadges';
import type { TimelineEntry } from '@components/ui/Timeline';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { Schemas } from '@models/apiTypes';
import { isDraftState, type PackageDetails } from '@models/package';
import { countUploads } from '@models/packageSummary';

type PackageEvent = Schemas['PackageEventRecord'];

const t = i18n.getFixedT(null, 'packages');

/** Lists the device's unsent state, then the server's events, latest first. */
export function buildTimelineEntries(details: PackageDetails): TimelineEntry[] {
  const events = listEvents(details);
  const lastSubmission = events.filter(({ kind }) => kind === 'submitted').at(-1);
  const entries = buildEventEntries(events, (event) =>
    event === lastSubmission ? describeUploads(details) : describeDistance(event, details),
  );
  if (details.state === 'queued' || isDraftState(details.state)) {
    const localState = details.state === 'queued' ? 'queued' : 'draft';
    entries.unshift({
      ...PACKAGE_STATE_APPEARANCES[localState],
      title: t(`events.${localState}`),
      subtitle: formatDayAndTime(details.updatedAt),
    });
  }
  return entries;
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

/** Returns null while the device's photos can differ from the submitted ones. */
function describeUploads(details: PackageDetails): string | null {
  const { photoCount, uploadedPhotoCount } = countUploads(details);
  return details.state === details.serverCopy?.state
    ? t('photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount })
    : null;
}

function describeDistance(event: PackageEvent, { latestVisit }: PackageDetails): string | null {
  return event.kind === 'checked_in' && latestVisit?.at === event.at
    ? i18n.t('providers:visits.fromPin', { distance: formatDistance(latestVisit.distanceM) })
    : null;
}
