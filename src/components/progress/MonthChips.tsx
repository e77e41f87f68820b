import type { ReactNode } from 'react';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import { formatMonth } from '@i18n/format';
import { HISTORY_MONTH_COUNT, offsetMonth } from '@models/progress';
import { getMonthKey } from '@utils/time';

interface MonthChipsProps {
  selectedMonth: string;
  now: number;
  onSelect: (month: string) => void;
}

/** The months that the server reports, latest first. */
export function MonthChips({ selectedMonth, now, onSelect }: MonthChipsProps): ReactNode {
  const choices = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) => {
    const month = offsetMonth(getMonthKey(now), -index);
    return { value: month, label: formatMonth(month) };
  });
  return <ChoiceChips choices={choices} selectedValue={selectedMonth} onSelect={onSelect} />;
}
