import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@api/errors';
import { useRemoteRefetch } from '@hooks/queries/useRemoteRefetch';
import { formatTime } from '@i18n/format';
import { Button } from './Button';
import { Notice } from './Notice';
import { Column, Row } from './Stack';

interface StaleDataNoticeProps {
  query: { isRefetchError: boolean; isFetching: boolean; error: unknown; dataUpdatedAt: number };
}

/** Says that a remote query shows earlier data because its refetch failed. */
export function StaleDataNotice({ query }: StaleDataNoticeProps): ReactNode {
  const { t } = useTranslation();
  const refetch = useRemoteRefetch();
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <Row gap={10}>
      <Column fills>
        <Notice
          icon={CloudOff}
          title={t(
            query.error instanceof NetworkError ? 'errors.offlineTitle' : 'errors.loadTitle',
          )}
          message={t('time.updatedAt', { time: formatTime(query.dataUpdatedAt) })}
        />
      </Column>
      <Button
        variant="secondary"
        isCompact
        label={t('actions.retry')}
        isLoading={query.isFetching}
        onPress={refetch}
      />
    </Row>
  );
}
