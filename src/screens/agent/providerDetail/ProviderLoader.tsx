import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
import { useProviderDetails } from '@hooks/queries/useProviderDetails';
import type { ProviderDetails } from '@models/providerProgress';

interface ProviderLoaderProps {
  providerId: string;
  children: (details: ProviderDetails) => ReactNode;
}

/** Renders children, or a whole screen while the provider is loading, failed or missing. */
export function ProviderLoader({ providerId, children }: ProviderLoaderProps): ReactNode {
  const { t } = useTranslation('providers');
  const query = useProviderDetails(providerId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <QueryFallbackScreen
      title={t('title')}
      query={query}
      notFound={{ icon: MapPinOff, title: t('missing.title'), message: t('missing.message') }}
    />
  );
}
