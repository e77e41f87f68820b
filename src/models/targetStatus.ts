import { getMonthKey } from '@utils/time';
import { getMonthSpan, type TargetProgress } from './progress';

export interface TargetStatus {
  kind:
    | 'none'
    | 'notStarted'
    | 'firstDay'
    | 'negative'
    | 'zero'
    | 'positive'
    | 'missed'
    | 'reached'
    | 'exceeded';
  /** The distance from the target line or, once the outcome is known, from the target. */
  count: number;
}

export function deriveTargetStatus(
  { targetCount, approvedCount }: TargetProgress,
  targetVariance: number | null,
  month: string,
  now: number,
): TargetStatus {
  if (targetCount === null || targetVariance === null) {
    return { kind: 'none', count: 0 };
  }
  const surplus = approvedCount - targetCount;
  if (surplus >= 0) {
    return { kind: surplus === 0 ? 'reached' : 'exceeded', count: surplus };
  }
  if (month < getMonthKey(now)) {
    return { kind: 'missed', count: -surplus };
  }
  const { elapsedDayCount } = getMonthSpan(month, now);
  if (elapsedDayCount <= 1 && approvedCount === 0) {
    return { kind: elapsedDayCount === 0 ? 'notStarted' : 'firstDay', count: 0 };
  }
  if (targetVariance === 0) {
    return { kind: 'zero', count: 0 };
  }
  return { kind: targetVariance > 0 ? 'positive' : 'negative', count: Math.abs(targetVariance) };
}
