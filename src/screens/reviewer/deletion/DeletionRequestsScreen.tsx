import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { PagedCardList } from '@components/ui/PagedCardList';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useDeletionRequests, usePendingDeletionCount } from '@hooks/queries/useDeletionRequests';
import type { StackScreenProps } from '@navigation/routes';
import { DeletionRequestRow } from './DeletionRequestSummary';

export function DeletionRequestsScreen({
  navigation,
}: StackScreenProps<'DeletionRequests'>): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'list' });
  const query = useDeletionRequests();
  const pendingCount = usePendingDeletionCount();
  const subtitle = pendingCount ? t('pending', { count: pendingCount }) : undefined;
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={subtitle} />}
      toolbar={query.isRefetchError && <StaleDataNotice query={query} />}
      isScrollable={false}
    >
      <PagedCardList
        query={query}
        renderItem={(request) => (
          <DeletionRequestRow
            request={request}
            onPress={() => navigation.navigate('DeletionRequest', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
