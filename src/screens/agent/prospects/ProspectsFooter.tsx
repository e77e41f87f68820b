import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Row } from '@components/ui/Stack';
import { useIsOffline } from '@hooks/useIsOffline';
import { useTextWidth } from '@hooks/useTextWidth';
import { NARROW_TEXT_WIDTH } from '@theme/layout';

/** Notices go below the list, where no row moves when the signal or the position comes and goes. */
export function ProspectsFooter({ positionNotice }: { positionNotice: ReactNode }): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isNarrow = useTextWidth() < NARROW_TEXT_WIDTH;
  return (
    <>
      {positionNotice}
      {isOffline && <Notice icon={CloudOff} title={t('needsSignal')} />}
      <Row gap={10} align="stretch">
        <Button
          variant={isOffline ? 'primary' : 'secondary'}
          icon={isNarrow ? undefined : Plus}
          label={t('addManually')}
          onPress={() => navigation.navigate('ProviderForm')}
          fills
        />
        <Button
          icon={isNarrow ? undefined : Radar}
          label={t('findNearby')}
          onPress={() => navigation.navigate('FindNearby')}
          isDisabled={isOffline}
          fills
        />
      </Row>
    </>
  );
}
