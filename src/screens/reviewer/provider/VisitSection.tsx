import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { formatFlagReason } from '@models/visit';
import { joinDetails } from '@utils/text';

const COLLAPSED_VISIT_COUNT = 4;

interface VisitRowProps {
  visit: Schemas['VisitListItem'];
  /** Names the provider of each visit and opens it, for a list that has several providers. */
  linksToProvider?: boolean;
}

interface VisitSectionProps extends Omit<VisitRowProps, 'visit'> {
  title: string;
  visits: Schemas['VisitListItem'][];
}

export function VisitSection({ title, visits, linksToProvider }: VisitSectionProps): ReactNode {
  const { t } = useTranslation('territories');
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_VISIT_COUNT);
  const expandLink = visits.length > maxRowCount && {
    detail: t('detail.showMore', { count: visits.length - maxRowCount }),
    onDetailPress: () => setMaxRowCount(Infinity),
  };
  const rows = visits
    .slice(0, maxRowCount)
    .map((visit) => <VisitRow key={visit.id} visit={visit} linksToProvider={linksToProvider} />);
  return (
    <>
      <SectionHeader title={title} {...expandLink} />
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Notice icon={MapPin} message={t('provider.noVisits')} />
      )}
    </>
  );
}

function VisitRow({ visit, linksToProvider }: VisitRowProps): ReactNode {
  const { t } = useTranslation(['territories', 'providers']);
  const navigation = useNavigation();
  const { providerId, businessName, agentName, distanceM, flagged, flagReason } = visit;
  const time = formatDayAndTime(visit.at);
  const outcome = joinDetails(
    t('providers:visits.fromPin', { distance: formatDistance(distanceM) }),
    flagReason && t('provider.flagReason', { reason: formatFlagReason(flagReason) }),
  );
  return (
    <ListRow
      title={linksToProvider ? businessName : time}
      subtitle={`${joinDetails(linksToProvider && time, agentName)}\n${outcome}`}
      leading={
        <IconTile icon={flagged ? Flag : MapPinCheck} color={flagged ? 'warning' : 'success'} />
      }
      onPress={
        linksToProvider ? () => navigation.navigate('ReviewerProvider', { providerId }) : undefined
      }
    />
  );
}
