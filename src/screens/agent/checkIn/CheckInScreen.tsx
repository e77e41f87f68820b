import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { useProspects } from '@hooks/queries/useProspects';
import { EMPTY_PROSPECT_FILTER } from '@models/provider';
import type { ProviderDetails } from '@models/providerProgress';
import type { StackScreenProps } from '@navigation/routes';
import { ProviderLoader } from '@screens/agent/providerDetail/ProviderLoader';
import { ProviderMapScreen } from '@screens/agent/providerDetail/ProviderMapScreen';
import { LivePanel } from './LivePanel';
import { ResultPanel } from './ResultPanel';
import { useCheckIn } from './useCheckIn';

export function CheckInScreen({ route }: StackScreenProps<'CheckIn'>): ReactNode {
  return (
    <ProviderLoader providerId={route.params.providerId}>
      {(details) => <ProviderCheckIn details={details} />}
    </ProviderLoader>
  );
}

function ProviderCheckIn({ details }: { details: ProviderDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: neighbors } = useProspects(EMPTY_PROSPECT_FILTER, details.provider).query;
  const checkIn = useCheckIn(details.provider);
  return (
    <ProviderMapScreen
      provider={details.provider}
      device={checkIn.visit ?? checkIn.fix}
      neighbors={neighbors}
      controls={<IconButton icon={X} label={t('actions.close')} onPress={navigation.goBack} />}
    >
      {checkIn.visit ? (
        <ResultPanel details={details} visit={checkIn.visit} />
      ) : (
        <LivePanel details={details} checkIn={checkIn} />
      )}
    </ProviderMapScreen>
  );
}
