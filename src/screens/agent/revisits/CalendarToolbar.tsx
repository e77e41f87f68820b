import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { addPeriods, type CalendarPeriod } from '@models/revisitAgenda';
import { MIN_TOUCH_TARGET } from '@theme/layout';
import { formatInLagos, getDayStart } from '@utils/time';

interface CalendarToolbarProps {
  period: CalendarPeriod;
  selectedDayIndex: number;
  todayIndex: number;
  onPeriodChange: (period: CalendarPeriod) => void;
  onSelect: (dayIndex: number) => void;
}

export function CalendarToolbar({
  period,
  selectedDayIndex,
  todayIndex,
  onPeriodChange,
  onSelect,
}: CalendarToolbarProps): ReactNode {
  const { t } = useTranslation(['revisits', 'common']);
  const isExpanded = period === 'month';
  const dayStart = getDayStart(selectedDayIndex);
  const isThisYear =
    formatInLagos(dayStart, 'yyyy') === formatInLagos(getDayStart(todayIndex), 'yyyy');
  const month = formatInLagos(dayStart, isThisYear ? 'MMMM' : 'MMM yyyy');
  return (
    <Row gap={0}>
      <Touchable
        aria-label={t(isExpanded ? 'picker.showWeek' : 'picker.showMonth', { month })}
        onPress={() => onPeriodChange(isExpanded ? 'week' : 'month')}
        style={[styles.button, styles.month]}
      >
        <Text variant="heading" numberOfLines={1} style={styles.monthName}>
          {month}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {selectedDayIndex !== todayIndex && (
        <Touchable onPress={() => onSelect(todayIndex)} style={styles.button}>
          <Text variant="labelSemiBold" color="primaryForeground">
            {t('common:time.today')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t(`picker.previous.${period}`)}
        onPress={() => onSelect(addPeriods(selectedDayIndex, period, -1))}
        style={styles.button}
      >
        <Icon icon={ChevronLeft} />
      </Touchable>
      <Touchable
        aria-label={t(`picker.next.${period}`)}
        onPress={() => onSelect(addPeriods(selectedDayIndex, period, 1))}
        style={styles.button}
      >
        <Icon icon={ChevronRight} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { flex: 1, justifyContent: 'flex-start', gap: 4, paddingLeft: 10 },
  monthName: { flexShrink: 1 },
});
