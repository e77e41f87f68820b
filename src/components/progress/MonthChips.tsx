import type { ReactNode } from 'react';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import { formatMonth } from '@i18n/format';
import { HISTORY_MONTH_COUNT, offsetMonth } from '@models/progress';
import { getMonthKey } from '@utils/time';

interface MonthChipsProps {
  selectedMonth: string;
  now: number;
  /** Adds the next month, whose targets can already be set. */
  includesNextMonth?: boolean;
  onSelect: (month: string) => void;
}

/** The months that the server reports, latest first. */
export function MonthChips({
  selectedMonth,
  now,
  includesNextMonth,
  onSelect,
}: MonthChipsProps): ReactNode {
  const futureMonthCount = includesNextMonth ? 1 : 0;
  const choices = Array.from({ length: HISTORY_MONTH_COUNT + futureMonthCount }, (_, index) => {
    const month = offsetMonth(getMonthKey(now), futureMonthCount - index);
    return { value: month, label: formatMonth(month) };
  });
  return <ChoiceChips choices={choices} selectedValue={selectedMonth} onSelect={onSelect} />;
}
