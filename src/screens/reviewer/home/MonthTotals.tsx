import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@components/progress/TotalsCard';
import { TextLink } from '@components/ui/TextLink';
import { useProgressTotals } from '@hooks/queries/useTeamProgress';
import { getMonthKey } from '@utils/time';

export function MonthTotals({ now }: { now: number }): ReactNode {
  const { t } = useTranslation('targets');
  const navigation = useNavigation();
  const month = getMonthKey(now);
  const targetsLink = (
    <TextLink label={t('title')} onPress={() => navigation.navigate('Targets')} />
  );
  return (
    <TotalsCard month={month} query={useProgressTotals(month)} now={now} trailing={targetsLink} />
  );
}
