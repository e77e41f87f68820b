import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { getMonthDayInstant } from '@models/progress';
import type { ColorName } from '@theme/colors';
import { useTheme } from '@theme/theme';
import { formatInLagos, getDayIndex } from '@utils/time';
import type { ChartScale } from './chartScale';

const DAY_LABEL_WIDTH = 60;
const MAX_AXIS_FONT_SCALE = 1.3;

/** "19 Jan" */
export function formatMonthDay(month: string, day: number): string {
  return formatInLagos(getMonthDayInstant(month, day), 'd MMM');
}

interface LegendItemProps {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}

export function LegendItem({ label, color, isDashed }: LegendItemProps): ReactNode {
  const fill = { backgroundColor: useTheme().colors[color] };
  return (
    <Row gap={5}>
      {isDashed ? (
        <Row gap={2}>
          <View style={[styles.dash, fill]} />
          <View style={[styles.dash, fill]} />
        </Row>
      ) : (
        <View style={[styles.dot, fill]} />
      )}
      <Text variant="captionSemiBold" color={color}>
        {label}
      </Text>
    </Row>
  );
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
  const isNearStart = left < DAY_LABEL_WIDTH * 0.6;
  const isNearEnd = left > width - DAY_LABEL_WIDTH * 1.8;
  const renderEdgeLabel = (day: number, isHidden: boolean) => (
    <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {isHidden ? ' ' : formatMonthDay(month, day)}
    </Text>
  );
  const overhang = DAY_LABEL_WIDTH / 5;
  const position = {
    left: Math.max(-overhang, Math.min(left, width - DAY_LABEL_WIDTH + overhang)),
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
  dot: { width: 7, height: 7, borderRadius: 4 },
  dash: { width: 2.5, height: 1.5 },
  selectedDay: { position: 'absolute', width: DAY_LABEL_WIDTH },
});
