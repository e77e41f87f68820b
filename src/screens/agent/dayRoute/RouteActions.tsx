import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { Text } from '@components/ui/Text';
import type { RouteStop } from '@models/dayRoute';

interface RouteActionsProps {
  nextStop: RouteStop | undefined;
  onAddStops: () => void;
}

export function RouteActions({ nextStop, onAddStops }: RouteActionsProps): ReactNode {
  const { t } = useTranslation('revisits');
  const navigation = useNavigation();
  const addStopsProps = { icon: Plus, label: t('route.addStops'), onPress: onAddStops };
  if (!nextStop) {
    return <Button {...addStopsProps} />;
  }
  const { id: providerId, businessName } = nextStop.provider;
  return (
    <>
      <Text variant="labelSemiBold" color="textSecondary" numberOfLines={1}>
        {t('route.nextStop', { businessName })}
      </Text>
      <ButtonRow>
        <Button variant="secondary" fills {...addStopsProps} />
        <Button
          icon={MapPinCheck}
          label={t('actions.checkIn')}
          accessibilityLabel={t('route.checkInAt', { businessName })}
          onPress={() => navigation.navigate('CheckIn', { providerId })}
          fills
        />
      </ButtonRow>
    </>
  );
}
