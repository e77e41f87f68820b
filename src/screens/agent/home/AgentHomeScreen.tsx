import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { useTerritory } from '@hooks/queries/useProfile';
import { useNow } from '@hooks/useNow';
import { useSession } from '@hooks/useServices';
import { OperationsLinks } from '@screens/agent/issues/OperationsLinks';
import { TodaysRevisits } from '@screens/agent/revisits/TodaysRevisits';
import { SyncBadge } from '@screens/agent/syncStatus/SyncBadge';
import { SyncWarnings } from '@screens/agent/syncStatus/SyncWarnings';
import { joinDetails } from '@utils/text';
import { formatInLagos } from '@utils/time';
import { CurrentMonthCard } from './CurrentMonthCard';
import { FirstStepCard } from './FirstStepCard';
import { PackageCountsCard } from './PackageCountsCard';
import { RequiredActions } from './RequiredActions';

const NON_BREAKING_DATE_FORMAT = 'EEE\u00a0d\u00a0MMM';

export function AgentHomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const now = useNow();
  const [firstName = ''] = useSession().account.displayName.split(' ');
  const { data: territory } = useTerritory();

  const header = (
    <TabHeader
      title={t('greeting', { name: firstName })}
      isUserText
      subtitle={joinDetails(territory?.name, formatInLagos(now, NON_BREAKING_DATE_FORMAT))}
      trailing={
        <>
          <SyncBadge />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <SyncWarnings />
      <FirstStepCard />
      <CurrentMonthCard now={now} />
      <PackageCountsCard />
      <RequiredActions />
      <TodaysRevisits />
      <OperationsLinks />
    </Screen>
  );
}
