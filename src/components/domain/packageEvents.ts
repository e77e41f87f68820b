import MapPinCheck from 'lucide-react-native/icons/map-pin-check';

import type { StatusAppearance } from '@components/ui/Badge';
import type { TimelineEntry } from '@components/ui/Timeline';
import { formatDayAndTime } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import type { Schemas } from '@models/apiTypes';
import { joinDetails } from '@utils/text';
import { toEpochMs } from '@utils/time';
import { PACKAGE_STATE_APPEARANCES, VERIFICATION_APPEARANCES } from './StatusBadges';

type PackageEvent = Schemas['PackageEventRecord'];

const t = i18n.getFixedT(null, ['packages', 'common']);

/** Lists a package's events, latest first. getDetail's text follows the time of an event. */
export function buildEventEntries<Event extends PackageEvent>(
  events: Event[],
  getDetail: (event: Event) => string | null,
): TimelineEntry[] {
  // A check-in is recorded with its submission, which can be after a later verification.
  const sortedEvents = [...events].sort(
    (first, second) => toEpochMs(first.at) - toEpochMs(second.at),
  );
  const submissions = sortedEvents.filter(({ kind }) => kind === 'submitted');
  return sortedEvents.reverse().map((event) => {
    const { kind, at, verification, reason }: PackageEvent = event;
    return {
      ...getAppearance(event),
      title: t(`events.${submissions.indexOf(event) > 0 ? 'resubmitted' : kind}`),
      subtitle: joinDetails(
        formatDayAndTime(at),
        getDetail(event),
        verification && t(`common:verification.${verification}`),
        reason,
      ),
    };
  });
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
