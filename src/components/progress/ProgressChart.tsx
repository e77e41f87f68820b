import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { formatMonth } from '@i18n/format';
import {
  computeCumulativeCounts,
  computeProratedTarget,
  getLastReportedDay,
  type MonthProgress,
} from '@models/progress';
import { SECOND_MS } from '@utils/time';
import { ChartPlot } from './ChartPlot';
import { createChartScale, isTopLeftEmpty } from './chartScale';
import { DayAxis, formatMonthDay } from './DayAxis';
import { LegendItem } from './LegendItem';

/** How long a day's values stay after the finger lifts. */
export const SELECTION_TIMEOUT_MS = 4 * SECOND_MS;

/** Cumulative submissions and approvals against the target line. A touch selects a day. */
export function ProgressChart({
  progress,
  now,
}: {
  progress: MonthProgress;
  now: number;
}): ReactNode {
  const { t } = useTranslation('performance');
  const [width, setWidth] = useState(0);
  const [touchedDay, setTouchedDay] = useState<number | null>(null);
  const [isTouching, setIsTouching] = useState(false);

  useEffect(() => {
    if (isTouching || touchedDay === null) {
      return;
    }
    const timeout = setTimeout(() => setTouchedDay(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isTouching, touchedDay]);

  const { month, targetCount } = progress;
  const scale = createChartScale(progress, now, width);
  const lastDay = getLastReportedDay(progress, now);
  const selectedDay = Math.max(1, Math.min(touchedDay ?? lastDay, lastDay));
  const { submittedCount, approvedCount } = computeCumulativeCounts(progress, selectedDay);
  const proratedCount = computeProratedTarget(targetCount ?? 0, selectedDay, scale.dayCount);
  const description = [
    t('chart.description', {
      month: formatMonth(month),
      day: formatMonthDay(month, selectedDay),
      submittedCount,
      approvedCount,
    }),
    ...(targetCount === null ? [] : [t('chart.targetDescription', { proratedCount, targetCount })]),
  ].join(' ');

  function selectDay(event: GestureResponderEvent): void {
    setIsTouching(true);
    setTouchedDay(scale.getDay(event.nativeEvent.locationX));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectDay}
      onResponderMove={selectDay}
      onResponderRelease={() => setIsTouching(false)}
      onResponderTerminate={() => setIsTouching(false)}
    >
      <Column gap={4} style={styles.content}>
        <Row>
          <LegendItem
            color="primaryForeground"
            label={t('chart.approved', { count: approvedCount })}
          />
          <LegendItem color="info" label={t('chart.submitted', { count: submittedCount })} />
        </Row>
        <View>
          {targetCount !== null && (
            <View style={isTopLeftEmpty(progress, scale) && styles.overlay}>
              <LegendItem
                isDashed
                color="textTertiary"
                label={t('chart.proratedTarget', { count: proratedCount })}
              />
            </View>
          )}
          <ChartPlot
            progress={progress}
            scale={scale}
            width={width}
            lastDay={lastDay}
            selectedDay={selectedDay}
          />
          {targetCount === null && progress.days.length === 0 && (
            <Text
              variant="bodySmall"
              color="textTertiary"
              align="center"
              style={styles.emptyMessage}
            >
              {t('chart.empty')}
            </Text>
          )}
        </View>
        <DayAxis month={month} now={now} scale={scale} width={width} selectedDay={selectedDay} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, so no child may receive the touch.
  content: { pointerEvents: 'none' },
  overlay: { position: 'absolute' },
  emptyMessage: { position: 'absolute', top: 22, left: 12, right: 12 },
});
