import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ToggleRow } from '@components/ui/ToggleRow';
import { useAgentContext, useServices } from '@hooks/useServices';

export function WifiOnlyRow(): ReactNode {
  const { t } = useTranslation('sync');
  const { settingsStore } = useServices();
  const { syncEngine } = useAgentContext();
  const isWifiOnly = useStore(settingsStore, (state) => state.isWifiOnly);
  const changeSetting = (value: boolean) => {
    settingsStore.setState({ isWifiOnly: value });
    void syncEngine.sync();
  };
  return (
    <ToggleRow
      icon={Wifi}
      title={t('wifiOnly')}
      subtitle={t('wifiOnlyHint')}
      value={isWifiOnly}
      onChange={changeSetting}
    />
  );
}
