import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/ui/Badge';
import { RowGroup } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import { useAgentContext } from '@hooks/useServices';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import type { Provider } from '@models/provider';
import { formatFlagReason, GEOFENCE_RADIUS_M, type Visit } from '@models/visit';
import { joinDetails } from '@utils/text';

const COLLAPSED_VISIT_COUNT = 3;

export function VisitHistory({
  provider,
  visits,
}: {
  provider: Provider;
  visits: Visit[];
}): ReactNode {
  const { t } = useTranslation('providers');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_VISIT_COUNT);
  const expandLink = shownVisits.length < visits.length && {
    detail: t('visits.showAll', { count: visits.length }),
    onDetailPress: () => setIsExpanded(true),
  };
  const { pinSource, pinMovedAt } = provider;
  return (
    <>
      <SectionHeader title={t('visits.title')} {...expandLink} />
      <RowGroup>
        {visits.length === 0 && (
          <ListRow
            title={t('visits.emptyTitle')}
            subtitle={t('visits.emptyMessage', { radius: formatDistance(GEOFENCE_RADIUS_M) })}
            leading={<Icon icon={MapPin} color="textTertiary" />}
          />
        )}
        {shownVisits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textTertiary" align="center">
        {joinDetails(
          t(`pinSource.${pinSource}`),
          pinMovedAt && t('detail.pinMoved', { when: formatDayAndTime(pinMovedAt) }),
        )}
      </Text>
    </>
  );
}

function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('providers');
  const { account } = useAgentContext();
  return (
    <ListRow
      title={formatDayAndTime(visit.at)}
      subtitle={joinDetails(
        t('visits.fromPin', { distance: formatDistance(visit.distanceM) }),
        visit.flagReason && formatFlagReason(visit.flagReason),
        visit.agentId !== account.id && t('visits.byColleague'),
      )}
      leading={
        visit.flagged ? (
          <Icon icon={TriangleAlert} color="warning" />
        ) : (
          <Icon icon={MapPinCheck} color="success" />
        )
      }
      keepsLeading
      trailing={visit.flagged && <Badge icon={Flag} color="warning" label={t('visits.flagged')} />}
    />
  );
}
