import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { formatDistance, formatTime } from '@i18n/format';
import type { ProviderDetails } from '@models/providerProgress';
import { formatFlagReason, type Visit } from '@models/visit';
import { joinDetails } from '@utils/text';
import { OpenPackageButton } from './OpenPackageButton';
import { StatusPanel } from './StatusPanel';

export function ResultPanel({
  details,
  visit,
}: {
  details: ProviderDetails;
  visit: Visit;
}): ReactNode {
  const { t } = useTranslation(['checkIn', 'providers', 'common']);
  const navigation = useNavigation();
  const { businessName, pinMovedAt } = details.provider;
  const hasMovedPin = pinMovedAt === visit.at;
  return (
    <StatusPanel
      icon={MapPinCheck}
      color="success"
      title={t('result.title')}
      subtitle={joinDetails(
        formatTime(visit.at),
        !hasMovedPin &&
          t('providers:visits.fromPin', { distance: formatDistance(visit.distanceM) }),
      )}
      message={t('result.message', { name: businessName })}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('common:actions.done')}
            onPress={navigation.goBack}
            fills
          />
          <OpenPackageButton details={details} />
        </>
      }
    >
      {visit.flagReason !== null && (
        <Notice
          icon={Flag}
          color="warning"
          title={t('result.flaggedTitle', { reason: formatFlagReason(visit.flagReason) })}
          message={t('result.flaggedMessage')}
        />
      )}
      {hasMovedPin && <Notice icon={MapPin} message={t('result.pinMoved')} />}
    </StatusPanel>
  );
}
