import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { useProviderProgress } from '@hooks/queries/useProviderDetails';
import type { LiveLocation } from '@hooks/useLocation';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import type { ProviderDetails } from '@models/providerProgress';
import { PackageActionButton } from './PackageActionButton';
import { RangeIndicator } from './RangeIndicator';

interface NextStepFooterProps {
  details: ProviderDetails;
  location: LiveLocation;
}

export function NextStepFooter({ details, location }: NextStepFooterProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const navigateOrPop = useNavigateOrPop();
  const { packageAction, requiresCheckIn } = useProviderProgress(details);
  const providerId = details.provider.id;
  const packageButton = packageAction && (
    <PackageActionButton
      providerId={providerId}
      action={packageAction}
      variant={requiresCheckIn ? 'secondary' : 'primary'}
      onOpen={navigateOrPop}
    />
  );
  return (
    <>
      <RangeIndicator provider={details.provider} location={location} />
      <ButtonRow>
        {requiresCheckIn && packageAction?.kind !== 'start' && packageButton}
        <Button
          variant={requiresCheckIn ? 'primary' : 'secondary'}
          icon={MapPinCheck}
          label={t('checkIn')}
          onPress={() => navigation.navigate('CheckIn', { providerId })}
          fills
        />
        {!requiresCheckIn && packageButton}
      </ButtonRow>
    </>
  );
}
