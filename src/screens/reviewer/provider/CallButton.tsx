import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { useOpenUrl } from '@hooks/useOpenUrl';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation('providers');
  const openUrl = useOpenUrl();
  return (
    <IconButton icon={Phone} label={t('detail.call')} onPress={() => openUrl(`tel:${phone}`)} />
  );
}
