import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { useBiometricSetting } from '@hooks/useBiometricSetting';
import { useServices } from '@hooks/useServices';
import { BiometricHero } from './BiometricHero';

export function BiometricOfferScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { sessionStore } = useServices();
  const { isChanging, setEnabled } = useBiometricSetting();
  const footer = (
    <>
      <Button label={t('offer.accept')} isLoading={isChanging} onPress={() => setEnabled(true)} />
      <Button
        variant="link"
        isCompact
        label={t('offer.decline')}
        onPress={() => sessionStore.setState({ isBiometricOfferOpen: false })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <BiometricHero title={t('offer.title')} message={t('offer.message')} />
      <RowGroup>
        <ListRow
          title={t('offer.lockTitle')}
          subtitle={t('offer.lockMessage')}
          leading={<IconTile icon={Timer} />}
        />
        <ListRow
          title={t('offer.offlineTitle')}
          subtitle={t('offer.offlineMessage')}
          leading={<IconTile icon={CloudOff} />}
        />
      </RowGroup>
    </Screen>
  );
}
