import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { describeSyncFailure } from '@services/describeSyncFailure';
import { usePackageQueueItems } from './usePackageQueueItems';

/** The reason why the server refused the package's latest request, if it did. */
export function RefusalNotice({ packageId }: { packageId: string }): ReactNode {
  const { t } = useTranslation('editor');
  const failure = usePackageQueueItems(packageId).find((item) => item.isRefused)?.lastError;
  return (
    failure && (
      <Notice
        icon={CircleAlert}
        color="error"
        title={t('refusedTitle')}
        message={describeSyncFailure(failure, true)}
      />
    )
  );
}
