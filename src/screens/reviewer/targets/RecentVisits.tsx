import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapView } from '@components/map/MapView';
import { RowGroup } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { Schemas } from '@models/apiTypes';
import type { Polygon } from '@models/geometry';
import { VisitRow } from '@screens/reviewer/provider/VisitRow';
import { radii } from '@theme/layout';

interface RecentVisitsProps {
  visits: Schemas['RecentVisit'][];
  polygon: Polygon | undefined;
}

export function RecentVisits({ visits, polygon }: RecentVisitsProps): ReactNode {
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
              <VisitRow key={visit.id} visit={visit} linksToProvider />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radii.card } });
