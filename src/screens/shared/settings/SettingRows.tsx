import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { Text } from '@components/ui/Text';
import { ToggleRow } from '@components/ui/ToggleRow';
import { useStorageUsage } from '@hooks/queries/useDeviceStorage';
import { useBiometricSetting } from '@hooks/useBiometricSetting';
import { useServices } from '@hooks/useServices';
import { formatBytes } from '@i18n/format';
import type { SettingsState } from '@store/settingsStore';
import { spacing } from '@theme/layout';

const THEME_OPTIONS: SettingsState['theme'][] = ['system', 'light', 'dark'];

export function BiometricRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { isAvailable, isEnabled, isChanging, setEnabled } = useBiometricSetting();
  const cannotEnable = isAvailable === false && !isEnabled;
  return (
    <ToggleRow
      icon={FingerprintPattern}
      title={t('biometrics.title')}
      subtitle={t(cannotEnable ? 'biometrics.unavailable' : 'biometrics.hint')}
      value={isEnabled}
      onChange={setEnabled}
      isDisabled={cannotEnable || isChanging}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { settingsStore } = useServices();
  const selectedTheme = useStore(settingsStore, (state) => state.theme);
  return (
    <>
      <ListRow
        title={t('theme.title')}
        subtitle={t('theme.hint')}
        leading={<IconTile icon={SunMoon} />}
      />
      <View style={styles.options}>
        <SegmentedControl
          choices={THEME_OPTIONS.map((value) => ({ value, label: t(`theme.${value}`) }))}
          selectedValue={selectedTheme}
          onSelect={(theme) => settingsStore.setState({ theme })}
        />
      </View>
    </>
  );
}

export function StorageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { data: usage } = useStorageUsage();
  return (
    <ListRow
      title={t('storage.title')}
      subtitle={usage && t('storage.photos', { count: usage.photoCount })}
      leading={<IconTile icon={HardDrive} />}
      keepsLeading
      trailing={usage && <Text variant="bodySemiBold">{formatBytes(usage.byteCount)}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.cardPadding },
});
