import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@api/errors';
import { describeError } from '@services/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      color={isOffline ? 'textSecondary' : 'error'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={describeError(error)}
      action={{ label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
