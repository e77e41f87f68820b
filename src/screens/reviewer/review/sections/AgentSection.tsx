import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { SectionHeader } from '@components/ui/SectionHeader';
import type { PackageReview } from '@models/review';
import { MessageAgentRow } from '@screens/reviewer/messages/MessageAgentRow';

export function AgentSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  return (
    <>
      <SectionHeader title={t('agent')} />
      <RowGroup>
        <MessageAgentRow agentId={review.package.agentId} agentName={review.agentName} />
      </RowGroup>
    </>
  );
}
