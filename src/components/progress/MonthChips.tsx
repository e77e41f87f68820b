import type { ReactNode } from 'react';

import { Chip, ChipBar } from '@components/ui/Chip';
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
  const months = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    offsetMonth(getMonthKey(now), -index),
  );
  return (
    <ChipBar>
      {months.map((month) => (
        <Chip
          key={month}
          label={formatMonth(month)}
          isSelected={month === selectedMonth}
          onPress={() => onSelect(month)}
        />
      ))}
    </ChipBar>
  );
}
