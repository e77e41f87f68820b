import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { isRevisitOverdue, type Revisit } from '@models/revisit';
import { MIN_TOUCH_TARGET, radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { formatInLagos, getDayIndex, getDayStart } from '@utils/time';

const MAX_MARKER_COUNT = 3;
const MARKER_SIZE = 5;

interface CalendarDayProps {
  dayIndex: number;
  revisits: Revisit[];
  now: number;
  isSelected: boolean;
  isOutsideMonth: boolean;
  onPress: () => void;
}

export function CalendarDay({
  dayIndex,
  revisits,
  now,
  isSelected,
  isOutsideMonth,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation('revisits');
  const styles = useStyles();
  const dayStart = getDayStart(dayIndex);
  const isToday = dayIndex === getDayIndex(now);
  const unselectedColor = isOutsideMonth ? 'textTertiary' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('picker.day', {
        day: formatInLagos(dayStart, 'EEEE d MMMM'),
        count: revisits.length,
      })}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isOutsideMonth ? 'body' : 'bodySemiBold'}
          color={isSelected ? 'background' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {formatInLagos(dayStart, 'd')}
        </Text>
        <Row gap={3} style={styles.markers}>
          {revisits.slice(0, MAX_MARKER_COUNT).map((revisit) => (
            <View
              key={revisit.id}
              style={[
                styles.marker,
                revisit.done && styles.doneMarker,
                isRevisitOverdue(revisit, now) && styles.overdueMarker,
                isSelected && styles.selectedMarker,
              ]}
            />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: MIN_TOUCH_TARGET, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  markers: { position: 'absolute', bottom: 4 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
  },
  doneMarker: { backgroundColor: colors.success },
  overdueMarker: { backgroundColor: colors.warning },
  selectedMarker: { backgroundColor: colors.background },
}));
