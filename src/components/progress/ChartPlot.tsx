import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { computeCumulativeCounts, type MonthProgress } from '@models/progress';
import { useTheme } from '@theme/theme';
import { CHART_HEIGHT, type ChartScale } from './chartScale';

const SERIES = [
  { name: 'submittedCount', color: 'info', strokeWidth: 2 },
  { name: 'approvedCount', color: 'primary', strokeWidth: 2.5 },
] as const;

interface ChartPlotProps {
  progress: MonthProgress;
  scale: ChartScale;
  width: number;
  lastDay: number;
  selectedDay: number;
}

export function ChartPlot({
  progress,
  scale: { dayCount, getX, getY },
  width,
  lastDay,
  selectedDay,
}: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const points = Array.from({ length: lastDay + 1 }, (_, day) =>
    computeCumulativeCounts(progress, day),
  );
  const selectedPoint = computeCumulativeCounts(progress, selectedDay);
  const buildPath = (name: (typeof SERIES)[number]['name']) =>
    `M${points.map((point) => `${getX(point.day)},${getY(point[name])}`).join('L')}`;
  const [left, right, bottom, selectedX] = [getX(0), getX(dayCount), getY(0), getX(selectedDay)];
  const selectedTop = getY(Math.max(selectedPoint.submittedCount, selectedPoint.approvedCount));
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <G stroke={colors.textTertiary} strokeOpacity={0.28}>
        <Line x1={left} y1={bottom} x2={right} y2={bottom} />
        <Line x1={selectedX} y1={selectedTop} x2={selectedX} y2={CHART_HEIGHT} />
      </G>
      <Path d={`${buildPath('approvedCount')}V${bottom}Z`} fill={`url(#${gradientId})`} />
      {progress.targetCount !== null && (
        <G stroke={colors.textTertiary} strokeWidth={1.25}>
          <Line
            x1={left}
            y1={bottom}
            x2={right}
            y2={getY(progress.targetCount)}
            strokeDasharray="3 5"
          />
          <Circle cx={right} cy={getY(progress.targetCount)} r={3.5} fill={colors.surface} />
        </G>
      )}
      {SERIES.map(({ name, color, strokeWidth }) => (
        <G key={name}>
          <Path
            d={buildPath(name)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={selectedX}
            cy={getY(selectedPoint[name])}
            r={4.5}
            fill={colors[color]}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        </G>
      ))}
    </Svg>
  );
}
