import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useTerritory } from '@hooks/queries/useProfile';
import type { LiveLocation } from '@hooks/useLocation';
import { formatDistance } from '@i18n/format';
import type { Provider } from '@models/provider';
import { deriveCheckInState } from '@models/visit';
import { joinDetails } from '@utils/text';

interface RangeIndicatorProps {
  provider: Provider;
  location: LiveLocation;
}

/** Predicts the outcome of a check-in from the live position. */
export function RangeIndicator({
  provider,
  location: { fix, blocker },
}: RangeIndicatorProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { data: territory } = useTerritory();
  const state = deriveCheckInState(fix, provider, territory?.polygon ?? [], false);
  const fixColor = state.status === 'accepted' ? 'success' : 'warning';
  const color = fix ? fixColor : 'textSecondary';
  return (
    <Row gap={6} justify="center">
      <Icon icon={blocker ? LocateOff : LocateFixed} size={16} color={color} />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        <Text variant="labelSemiBold" color={color}>
          {blocker ? t(`blockers.${blocker}.title`) : t(`range.${state.status}`)}
        </Text>
        {'fix' in state &&
          ` · ${joinDetails(
            t('away', { distance: formatDistance(state.distanceM) }),
            t('accuracy', { distance: formatDistance(state.fix.accuracyM) }),
          )}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
