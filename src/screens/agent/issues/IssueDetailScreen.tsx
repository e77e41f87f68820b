import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { ISSUE_STATE_APPEARANCES } from '@components/issues/issueAppearances';
import { IssueContent } from '@components/issues/IssueContent';
import { IssueDetailLayout } from '@components/issues/IssueDetailLayout';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { useAgentIssue } from '@hooks/queries/useAgentIssues';
import { useNavigateOrPop } from '@hooks/useNavigateOrPop';
import type { StackScreenProps } from '@navigation/routes';

export function IssueDetailScreen({
  navigation,
  route,
}: StackScreenProps<'IssueDetail'>): ReactNode {
  const { t } = useTranslation('issues');
  const navigateOrPop = useNavigateOrPop();
  const issueQuery = useAgentIssue(route.params.issueId);
  const state = issueQuery.data?.displayState;
  const footer =
    state === 'refused' ? (
      <Button
        label={t('detail.openSyncStatus')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    ) : (
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t('detail.messageOperations')}
        onPress={() => navigation.popTo('AgentTabs', { screen: 'Messages' })}
      />
    );
  return (
    <IssueDetailLayout query={issueQuery} state={state} footer={footer}>
      {({ provider, ...issue }) => (
        <>
          {(state === 'queued' || state === 'refused') && (
            <Notice {...ISSUE_STATE_APPEARANCES[state]} message={t(`detail.${state}`)} />
          )}
          <IssueContent issue={issue}>
            {provider && (
              <RowGroup>
                <ListRow
                  title={provider.businessName}
                  subtitle={provider.address}
                  leading={<ProviderTile provider={provider} />}
                  onPress={() => navigateOrPop('ProviderDetail', { providerId: provider.id })}
                />
              </RowGroup>
            )}
          </IssueContent>
        </>
      )}
    </IssueDetailLayout>
  );
}
