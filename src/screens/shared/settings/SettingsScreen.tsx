import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentWorkList } from '@components/domain/UnsentWorkList';
import { WifiOnlyRow } from '@components/domain/WifiOnlyRow';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { ConfirmSheet } from '@components/ui/ConfirmSheet';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import { useTilePack } from '@hooks/queries/useTilePack';
import { useServices, useSession } from '@hooks/useServices';
import { useSignOutPrompt } from '@hooks/useSignOutPrompt';
import type { StackScreenProps } from '@navigation/routes';
import { AccountCard } from './AccountCard';
import { BiometricRow, StorageRow, ThemeRow } from './SettingRows';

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
          trailing={<Text color="textSecondary">{config.appVersion}</Text>}
        />
      </RowGroup>

      <SignOutButton />
    </Screen>
  );
}

function SignOutButton(): ReactNode {
  const { t } = useTranslation('auth');
  const { title, message, unsentWork, confirm } = useSignOutPrompt();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        confirm={{ variant: 'destructive', ...confirm }}
      >
        <UnsentWorkList unsentWork={unsentWork} />
      </ConfirmSheet>
    </>
  );
}
