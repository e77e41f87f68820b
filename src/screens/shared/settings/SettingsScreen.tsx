import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WifiOnlyRow } from '@components/domain/WifiOnlyRow';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import { useTilePack } from '@hooks/queries/useTilePack';
import { useServices, useSession } from '@hooks/useServices';
import type { StackScreenProps } from '@navigation/routes';
import { AccountCard } from './AccountCard';
import { BiometricRow, StorageRow, ThemeRow } from './SettingRows';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const { config } = useServices();
  const { agent } = useSession();
  const tilePack = useTilePack();
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountCard />

      <SectionHeader title={t('security')} />
      <RowGroup>
        <BiometricRow />
        <ListRow
          title={t('password.title')}
          leading={<IconTile icon={KeyRound} />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>

      <SectionHeader title={t('device')} />
      <RowGroup>
        {agent && <WifiOnlyRow />}
        {agent && <StorageRow />}
        <ThemeRow />
      </RowGroup>

      <SectionHeader title={t('about')} />
      <RowGroup>
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          title={t('mapData')}
          subtitle={tilePack?.attribution}
          leading={<IconTile icon={MapIcon} />}
        />
        <ListRow
          title={t('version')}
          leading={<IconTile icon={Tag} />}
          keepsLeading
          trailing={<Text color="textSecondary">{config.appVersion}</Text>}
        />
      </RowGroup>

      <SignOutButton />
    </Screen>
  );
}
