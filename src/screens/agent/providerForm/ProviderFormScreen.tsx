import type { ReactNode } from 'react';

import type { StackScreenProps } from '@navigation/routes';
import { ProviderLoader } from '@screens/agent/providerDetail/ProviderLoader';
import { ProviderForm } from './ProviderForm';

export function ProviderFormScreen({ route }: StackScreenProps<'ProviderForm'>): ReactNode {
  const providerId = route.params?.providerId;
  return providerId ? (
    <ProviderLoader providerId={providerId}>
      {({ provider }) => <ProviderForm provider={provider} />}
    </ProviderLoader>
  ) : (
    <ProviderForm provider={null} />
  );
}
