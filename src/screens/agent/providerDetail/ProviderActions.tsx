import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconComponent } from '@components/ui/Icon';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { useOpenUrl } from '@hooks/useOpenUrl';
import { useToast } from '@hooks/useToast';
import type { Provider } from '@models/provider';
import { buildDirectionsUrl } from '@services/providers/providerLinks';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

export function ProviderActions({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  const showToast = useToast();
  const isNarrow = useIsNarrowWindow();
  const openUrl = useOpenUrl();
  const { id: providerId, phone } = provider;
  const offerToAddPhone = () =>
    showToast({
      kind: 'info',
      message: t('detail.noPhone'),
      action: {
        label: t('detail.noPhoneAction'),
        onPress: () => navigation.navigate('ProviderForm', { providerId }),
      },
    });
  return (
    <Row gap={isNarrow ? 4 : 8} align="stretch">
      <ActionTile
        icon={Phone}
        label={t('detail.call')}
        onPress={phone ? () => openUrl(`tel:${phone}`) : offerToAddPhone}
      />
      <ActionTile
        icon={Navigation}
        label={t('detail.directions')}
        onPress={() => openUrl(buildDirectionsUrl(provider))}
      />
      <ActionTile
        icon={CalendarPlus}
        label={t('detail.revisit')}
        onPress={() => navigation.navigate('RevisitForm', { providerId })}
      />
      <ActionTile
        icon={Flag}
        label={t('detail.logIssue')}
        onPress={() => navigation.navigate('IssueForm', { providerId })}
      />
    </Row>
  );
}

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const labelVariant = useIsNarrowWindow() ? 'captionCondensed' : 'caption';
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primaryForeground" />
      <Text variant={labelVariant} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
