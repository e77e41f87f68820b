import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useProviderDetails } from '@hooks/queries/useProviderDetails';
import type { ProviderDetails } from '@models/providerProgress';

interface ProviderLoaderProps {
  providerId: string;
  children: (details: ProviderDetails) => ReactNode;
}

/** Renders children, or a whole screen while the provider is loading, failed or missing. */
export function ProviderLoader({ providerId, children }: ProviderLoaderProps): ReactNode {
  const { t } = useTranslation(['providers', 'common']);
  const navigation = useNavigation();
  const query = useProviderDetails(providerId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            color="textSecondary"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
