import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { StatusLine } from '@components/ui/StatusLine';
import { useIsOffline } from '@hooks/useIsOffline';

/** Notices go below the list, where no row moves when the signal or the position comes and goes. */
export function ProspectsFooter({ positionNotice }: { positionNotice: ReactNode }): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <>
      {positionNotice}
      {isOffline && <StatusLine icon={CloudOff} color="textSecondary" label={t('needsSignal')} />}
      <ButtonRow>
        <Button
          variant={isOffline ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('addManually')}
          onPress={() => navigation.navigate('ProviderForm')}
          fills
        />
        <Button
          icon={Radar}
          label={t('findNearby')}
          onPress={() => navigation.navigate('FindNearby')}
          isDisabled={isOffline}
          fills
        />
      </ButtonRow>
    </>
  );
}
