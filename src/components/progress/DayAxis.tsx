import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { getMonthDayInstant } from '@models/progress';
import { formatInLagos, getDayIndex } from '@utils/time';
import type { ChartScale } from './chartScale';

const DAY_LABEL_WIDTH = 60;
// The selected day's text is narrower than its label, which can therefore pass the axis's ends.
const MAX_OVERHANG = 12;
// The widths that the first and the last day's labels need.
const START_LABEL_WIDTH = 36;
const END_LABEL_WIDTH = 48;
const MAX_AXIS_FONT_SCALE = 1.3;

/** "19 Jan" */
export function formatMonthDay(month: string, day: number): string {
  return formatInLagos(getMonthDayInstant(month, day), 'd MMM');
}

interface DayAxisProps {
  month: string;
  now: number;
  scale: ChartScale;
  width: number;
  selectedDay: number;
}

/** Labels the first, last and selected days. Near an edge, the selected day replaces that label. */
export function DayAxis({ month, now, scale, width, selectedDay }: DayAxisProps): ReactNode {
  const { t } = useTranslation();
  const isToday = getDayIndex(getMonthDayInstant(month, selectedDay)) === getDayIndex(now);
  const left = scale.getX(selectedDay) - DAY_LABEL_WIDTH / 2;
  const isNearStart = left < START_LABEL_WIDTH;
  const isNearEnd = left + DAY_LABEL_WIDTH > width - END_LABEL_WIDTH;
  const renderEdgeLabel = (day: number, isHidden: boolean) => (
    <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {isHidden ? ' ' : formatMonthDay(month, day)}
    </Text>
  );
  const position = {
    left: Math.max(-MAX_OVERHANG, Math.min(left, width - DAY_LABEL_WIDTH + MAX_OVERHANG)),
  };
  return (
    <Row justify="space-between">
      {renderEdgeLabel(1, isNearStart)}
      {renderEdgeLabel(scale.dayCount, isNearEnd)}
      <Text
        variant="captionSemiBold"
        align="center"
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        style={[styles.selectedDay, position]}
      >
        {isToday ? t('time.today') : formatMonthDay(month, selectedDay)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  selectedDay: { position: 'absolute', width: DAY_LABEL_WIDTH },
});
