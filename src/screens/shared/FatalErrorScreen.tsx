import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Screen } from '@components/ui/Screen';

export function FatalErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('actions.retry')} onPress={onRetry} />}>
      <EmptyState
        icon={TriangleAlert}
        color="warning"
        title={t('errors.fatalTitle')}
        message={t('errors.fatal')}
      />
    </Screen>
  );
}
