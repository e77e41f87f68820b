import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@components/progress/TotalsCard';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useProgressTotals } from '@hooks/queries/useTeamProgress';
import { getMonthKey } from '@utils/time';

export function MonthTotals({ now }: { now: number }): ReactNode {
  const { t } = useTranslation('targets');
  const navigation = useNavigation();
  const month = getMonthKey(now);
  const targetsLink = (
    <Touchable hitSlop={15} onPress={() => navigation.navigate('Targets')}>
      <Text variant="labelSemiBold" color="primaryForeground">
        {t('title')}
      </Text>
    </Touchable>
  );
  return (
    <TotalsCard month={month} query={useProgressTotals(month)} now={now} trailing={targetsLink} />
  );
}
