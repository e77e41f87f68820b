import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { ListSkeleton, Skeleton } from '@components/ui/Skeleton';
import type { Issue, IssueDisplayState } from '@models/issue';
import { radii } from '@theme/layout';
import { IssueStateBadge } from './IssueStateBadge';

interface IssueDetailLayoutProps<Details> {
  /** The data is null for an issue that no longer exists or is hidden. */
  query: { data: Details | null | undefined; error: unknown; refetch: () => unknown };
  state: IssueDisplayState | undefined;
  footer: ReactNode;
  children: (issue: Details) => ReactNode;
}

/** The frame of both roles' issue detail screens, with their loading, error and missing states. */
export function IssueDetailLayout<Details extends Issue>({
  query,
  state,
  footer,
  children,
}: IssueDetailLayoutProps<Details>): ReactNode {
  const { t } = useTranslation('issues');
  const header = (
    <ScreenHeader
      title={t('detailTitle')}
      subtitle={query.data ? t(`types.${query.data.type}`) : undefined}
      trailing={state && <IssueStateBadge state={state} />}
    />
  );
  const skeleton = (
    <>
      <Skeleton height={120} radius={radii.card} />
      <ListSkeleton rowCount={2} />
    </>
  );
  const missingState = (
    <EmptyState
      icon={FlagOff}
      color="textSecondary"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query} skeleton={skeleton}>
        {(issue) => (issue ? children(issue) : missingState)}
      </QueryView>
    </Screen>
  );
}
