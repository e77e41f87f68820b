import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckCircle } from '@components/ui/CheckCircle';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { formatDistance, formatTime } from '@i18n/format';
import type { NumberedStop } from '@models/dayRoute';
import { RevisitTime } from '@screens/agent/revisits/RevisitTime';
import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { joinDetails } from '@utils/text';

interface RouteStopRowProps {
  stop: NumberedStop;
  now: number;
  /** True when legDistanceM starts at the phone's position instead of the previous stop. */
  isFromPosition: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function RouteStopRow({
  stop: { number, provider, revisit, isDone, checkedInAt, legDistanceM },
  now,
  isFromPosition,
  onPress,
  onRemove,
}: RouteStopRowProps): ReactNode {
  const { t } = useTranslation('revisits');
  const styles = useStyles();
  const statusText = joinDetails(
    checkedInAt && t('route.checkedIn', { time: formatTime(checkedInAt) }),
    legDistanceM !== null &&
      t(isFromPosition ? 'route.fromYou' : 'route.fromStop', {
        distance: formatDistance(legDistanceM),
        number: number - 1,
      }),
  );
  const numberBadge = (
    <View style={styles.number}>
      <Text variant="labelSemiBold" color="onPrimary" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
  return (
    <Row gap={0} align="stretch">
      <Touchable onPress={onPress} style={styles.stop}>
        {isDone ? <CheckCircle isChecked /> : numberBadge}
        <Column fills>
          <ListRow
            title={provider.businessName}
            subtitle={[statusText, revisit?.reason].filter(Boolean).join('\n')}
            trailing={revisit && <RevisitTime revisit={revisit} now={now} />}
          />
        </Column>
      </Touchable>
      {!revisit && !isDone && (
        <Touchable
          aria-label={t('route.removeStop', { businessName: provider.businessName })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon icon={X} color="textTertiary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stop: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.cardPadding },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  removeButton: { justifyContent: 'center', paddingHorizontal: spacing.cardPadding },
}));
