import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '@components/ui/QueryFallbackScreen';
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
  const issue = query.data;
  if (!issue) {
    const skeleton = (
      <>
        <Skeleton height={120} radius={radii.card} />
        <ListSkeleton rowCount={2} />
      </>
    );
    return (
      <QueryFallbackScreen
        title={t('detailTitle')}
        query={query}
        skeleton={skeleton}
        notFound={{
          icon: FlagOff,
          title: t('detail.missingTitle'),
          message: t('detail.missingMessage'),
        }}
      />
    );
  }
  const header = (
    <ScreenHeader
      title={t('detailTitle')}
      subtitle={t(`types.${issue.type}`)}
      trailing={state && <IssueStateBadge state={state} />}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {children(issue)}
    </Screen>
  );
}
