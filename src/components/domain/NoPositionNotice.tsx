import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LocationAccess } from '@hooks/useLocation';
import { useLocationRemedy } from './useLocationRemedy';

/** Says why there is no position, on a screen that still works without one. */
export function NoPositionNotice({
  title,
  ...access
}: LocationAccess & { title?: string }): ReactNode {
  const { t } = useTranslation('checkIn');
  const remedy = useLocationRemedy(access);
  if (!remedy) {
    return <Notice icon={Locate} title={title} message={t('range.locating')} />;
  }
  return (
    <Notice icon={LocateOff} title={title} message={remedy.summary}>
      <Touchable hitSlop={15} onPress={() => remedy.action.onPress()}>
        <Text variant="labelSemiBold" color="primaryForeground">
          {remedy.action.label}
        </Text>
      </Touchable>
    </Notice>
  );
}
