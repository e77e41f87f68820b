import Flag from 'lucide-react-native/icons/flag';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckInMap } from '@components/map/CheckInMap';
import { Badge } from '@components/ui/Badge';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import type { PackageReview } from '@models/review';
import { formatFlagReason, type Visit } from '@models/visit';
import { joinDetails } from '@utils/text';
import { sectionStyles } from './sectionStyles';

interface CheckInSectionProps {
  review: PackageReview;
  visit: Visit;
}

export function CheckInSection({ review, visit }: CheckInSectionProps): ReactNode {
  const { t } = useTranslation('review');
  const providerAtCheckIn = { ...review.provider, lat: visit.pinLat, lng: visit.pinLng };
  const badge = visit.flagged ? (
    <Badge icon={Flag} color="warning" label={t('checkIn.flagged')} />
  ) : (
    <Badge icon={MapPinCheck} color="success" label={t('checkIn.onSite')} />
  );
  return (
    <>
      <SectionHeader
        title={t(visit === review.visits[0] ? 'checkIn.title' : 'checkIn.laterTitle')}
        detail={t('checkIn.distance', { distance: formatDistance(visit.distanceM) })}
      />
      <RowGroup>
        <CheckInMap provider={providerAtCheckIn} device={visit} style={styles.map} />
        <ListRow
          title={formatDayAndTime(visit.at)}
          subtitle={joinDetails(
            t(visit.insideTerritory ? 'checkIn.inside' : 'checkIn.outside'),
            t('checkIn.accuracy', { accuracy: formatDistance(visit.accuracyM) }),
          )}
          trailing={badge}
        />
        {visit.flagReason !== null && (
          <Text variant="bodySmall" style={sectionStyles.row}>
            {t('checkIn.reason', { reason: formatFlagReason(visit.flagReason) })}
          </Text>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 190 } });
