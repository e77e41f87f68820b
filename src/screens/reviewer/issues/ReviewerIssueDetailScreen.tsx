import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postIssueAcknowledgement } from '@api/endpoints/issues';
import { IssueContent } from '@components/issues/IssueContent';
import { IssueDetailLayout } from '@components/issues/IssueDetailLayout';
import { Button } from '@components/ui/Button';
import { ButtonRow } from '@components/ui/ButtonRow';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useReviewerIssue } from '@hooks/queries/useReviewerIssues';
import { useToast } from '@hooks/useToast';
import type { Schemas } from '@models/apiTypes';
import type { StackScreenProps } from '@navigation/routes';
import { MessageAgentRow } from '../messages/MessageAgentRow';
import { describeIssueError } from './describeIssueError';
import { ResolveIssueSheet } from './ResolveIssueSheet';

export function ReviewerIssueDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ReviewerIssueDetail'>): ReactNode {
  const { issueId } = route.params;
  const { t } = useTranslation('issues');
  const showToast = useToast();
  const issueQuery = useReviewerIssue(issueId);
  const [isResolving, setIsResolving] = useState(false);
  const acknowledge = useRemoteMutation(postIssueAcknowledgement, {
    onSuccess: () => showToast({ message: t('review.acknowledged') }),
    onError: (error) => showToast({ kind: 'error', message: describeIssueError(error) }),
  });

  const state = issueQuery.data?.state;
  const footer = state && state !== 'resolved' && (
    <ButtonRow>
      {state === 'open' && (
        <Button
          variant="secondary"
          icon={Eye}
          label={t('review.acknowledge')}
          isLoading={acknowledge.isPending}
          onPress={() => acknowledge.mutate(issueId)}
          fills
        />
      )}
      <Button icon={Check} label={t('review.resolve')} onPress={() => setIsResolving(true)} fills />
    </ButtonRow>
  );

  const renderIssue = (issue: Schemas['IssueDetails']) => {
    const { agentId, agentName, businessName, providerId, territoryName } = issue;
    return (
      <IssueContent issue={issue} isPhotoPending={!issue.isPhotoUploaded}>
        <RowGroup>
          <MessageAgentRow agentId={agentId} agentName={agentName} territoryName={territoryName} />
          {providerId !== null && businessName !== null && (
            <ListRow
              title={businessName}
              subtitle={t('detail.provider')}
              leading={<IconTile icon={Store} />}
              onPress={() => navigation.navigate('ReviewerProvider', { providerId })}
            />
          )}
        </RowGroup>
        <ResolveIssueSheet
          issue={issue}
          isOpen={isResolving}
          onClose={() => setIsResolving(false)}
        />
      </IssueContent>
    );
  };

  return (
    <IssueDetailLayout query={issueQuery} state={state} footer={footer}>
      {renderIssue}
    </IssueDetailLayout>
  );
}
