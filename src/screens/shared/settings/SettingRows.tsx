import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@components/ui/Chip';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Row } from '@components/ui/Stack';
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
      <Row role="radiogroup" aria-label={t('theme.title')} gap={8} wraps style={styles.options}>
        {THEME_OPTIONS.map((theme) => (
          <Chip
            key={theme}
            label={t(`theme.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => settingsStore.setState({ theme })}
          />
        ))}
      </Row>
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
      trailing={usage && <Text variant="bodySemiBold">{formatBytes(usage.byteCount)}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.cardPadding },
});
