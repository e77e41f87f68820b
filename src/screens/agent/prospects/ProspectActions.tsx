import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Row } from '@components/ui/Stack';

export function ProspectActions({ isOffline }: { isOffline: boolean }): ReactNode {
  const { t } = useTranslation('prospects');
  const navigation = useNavigation();
  return (
    <Row gap={10} align="stretch">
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
    </Row>
  );
}
