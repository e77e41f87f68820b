import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { useLocation } from '@hooks/useLocation';
import type { ProviderDetails } from '@models/providerProgress';
import type { StackScreenProps } from '@navigation/routes';
import { MapPanel } from './MapPanel';
import { NextStepFooter } from './NextStepFooter';
import { ProviderActions } from './ProviderActions';
import { ProviderHeading } from './ProviderHeading';
import { ProviderLoader } from './ProviderLoader';
import { ProviderMapScreen } from './ProviderMapScreen';
import { ProviderMenu } from './ProviderMenu';
import { ProviderRows } from './ProviderRows';
import { VisitHistory } from './VisitHistory';

export function ProviderDetailScreen({ route }: StackScreenProps<'ProviderDetail'>): ReactNode {
  return (
    <ProviderLoader providerId={route.params.providerId}>
      {(details) => (
        <ProviderDetailLayout details={details}>
          <ProviderHeading details={details} />
          <ProviderActions provider={details.provider} />
          <ProviderRows details={details} />
          <VisitHistory provider={details.provider} visits={details.visits} />
        </ProviderDetailLayout>
      )}
    </ProviderLoader>
  );
}

interface ProviderDetailLayoutProps {
  details: ProviderDetails;
  children: ReactNode;
}

/** Renders on every fix. The content arrives as children, so that it does not. */
function ProviderDetailLayout({ details, children }: ProviderDetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useLocation();
  const controls = (
    <>
      <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={navigation.goBack} />
      <ProviderMenu provider={details.provider} />
    </>
  );
  return (
    <ProviderMapScreen provider={details.provider} device={location.fix} controls={controls}>
      <MapPanel variant="page" footer={<NextStepFooter details={details} location={location} />}>
        {children}
      </MapPanel>
    </ProviderMapScreen>
  );
}
