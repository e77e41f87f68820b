import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { HISTORY_MONTH_COUNT, offsetMonth } from '@models/progress';
import { getMonthKey } from '@utils/time';

interface MonthStepperProps {
  month: string;
  now: number;
  onChange: (month: string) => void;
}

/** Steps through the months that an agent's device holds: the history and the next month. */
export function MonthStepper({ month, now, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation('targets');
  const currentMonth = getMonthKey(now);
  return (
    <>
      <IconButton
        icon={ArrowLeft}
        label={t('previousMonth')}
        isDisabled={month <= offsetMonth(currentMonth, 1 - HISTORY_MONTH_COUNT)}
        onPress={() => onChange(offsetMonth(month, -1))}
      />
      <IconButton
        icon={ArrowRight}
        label={t('nextMonth')}
        isDisabled={month > currentMonth}
        onPress={() => onChange(offsetMonth(month, 1))}
      />
    </>
  );
}
