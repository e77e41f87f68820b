import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapView } from '@components/map/MapView';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import type { Polygon } from '@models/geometry';
import { radii } from '@theme/layout';
import { joinDetails } from '@utils/text';

interface RecentVisitsProps {
  visits: Schemas['RecentVisit'][];
  polygon: Polygon | undefined;
  now: number;
}

export function RecentVisits({ visits, polygon, now }: RecentVisitsProps): ReactNode {
  const { t } = useTranslation('targets');
  return (
    <>
      <SectionHeader title={t('agent.visits')} />
      {visits.length === 0 ? (
        <Notice icon={MapPin} message={t('agent.noVisits')} />
      ) : (
        <>
          <MapView
            label={t('agent.visitsMap')}
            fitPoints={visits}
            checkIns={visits}
            territory={polygon}
            isInteractive={false}
            style={styles.map}
          />
          <RowGroup>
            {visits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} now={now} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function VisitRow({ visit, now }: { visit: Schemas['RecentVisit']; now: number }): ReactNode {
  const { t } = useTranslation('targets');
  const navigation = useNavigation();
  return (
    <ListRow
      title={visit.businessName}
      subtitle={joinDetails(
        formatDayAndTime(visit.at, now),
        t('agent.distance', { distance: formatDistance(visit.distanceM) }),
        visit.flagReason && t('agent.flagged', { reason: visit.flagReason }),
      )}
      leading={
        visit.flagged ? (
          <IconTile icon={Flag} color="warning" />
        ) : (
          <IconTile icon={MapPinCheck} color="success" />
        )
      }
      onPress={() => navigation.navigate('ReviewerProvider', { providerId: visit.providerId })}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radii.card } });
