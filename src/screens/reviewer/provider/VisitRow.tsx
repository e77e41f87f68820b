import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ICON_TILE_SIZE, IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { formatDayAndTime, formatDistance } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { formatFlagReason } from '@models/visit';
import { spacing } from '@theme/layout';
import { joinDetails } from '@utils/text';

interface VisitRowProps {
  visit: Schemas['RecentVisit'] & { agentName?: string };
  /** Names the provider and opens it, for a list that has several providers. */
  linksToProvider?: boolean;
}

export function VisitRow({ visit, linksToProvider }: VisitRowProps): ReactNode {
  const { t } = useTranslation(['territories', 'providers']);
  const navigation = useNavigation();
  const { providerId, businessName, agentName, distanceM, flagged, flagReason } = visit;
  const time = formatDayAndTime(visit.at);
  const lines = [
    joinDetails(linksToProvider && time, agentName),
    t('providers:visits.fromPin', { distance: formatDistance(distanceM) }),
  ];
  const openProvider = () => navigation.navigate('ReviewerProvider', { providerId });
  return (
    <>
      <ListRow
        title={linksToProvider ? businessName : time}
        subtitle={lines.join('\n')}
        leading={
          <IconTile icon={flagged ? Flag : MapPinCheck} color={flagged ? 'warning' : 'success'} />
        }
        onPress={linksToProvider ? openProvider : undefined}
      />
      {/* Outside ListRow, which would truncate a long reason. */}
      {flagReason !== null && (
        <Text variant="label" color="warning" style={styles.reason}>
          {t('provider.flagReason', { reason: formatFlagReason(flagReason) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: {
    marginTop: -8,
    paddingLeft: spacing.cardPadding + ICON_TILE_SIZE + spacing.gap,
    paddingRight: spacing.cardPadding,
    paddingBottom: spacing.gap,
  },
});
