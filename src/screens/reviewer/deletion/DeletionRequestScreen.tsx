import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { Timeline, type TimelineEntry } from '@components/ui/Timeline';
import { useDeletionRequest } from '@hooks/queries/useDeletionRequests';
import { formatDayAndTime } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import type { StackScreenProps } from '@navigation/routes';
import { CallButton } from '../provider/CallButton';
import { DeletionActions } from './DeletionActions';
import { DELETION_APPEARANCES, DeletionRequestCard } from './DeletionRequestSummary';
import { ErasureInventory } from './ErasureInventory';

interface RequestProps {
  request: Schemas['DeletionRequestDetails'];
}

export function DeletionRequestScreen({ route }: StackScreenProps<'DeletionRequest'>): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'detail' });
  const query = useDeletionRequest(route.params.requestId);
  const phone = query.data?.phone;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={query.data?.territoryName}
          trailing={phone ? <CallButton phone={phone} /> : undefined}
        />
      }
      footer={query.data?.state === 'pending' && <DeletionActions request={query.data} />}
    >
      <StaleDataNotice query={query} />
      <QueryView query={query}>{(request) => <RequestDetails request={request} />}</QueryView>
    </Screen>
  );
}

function RequestDetails({ request }: RequestProps): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'detail' });
  const { providerStatus, state } = request;
  return (
    <>
      <DeletionRequestCard request={request} />
      {state === 'pending' && providerStatus === 'onboarded' && (
        <Notice
          icon={Scale}
          color="warning"
          title={t('onboardedTitle')}
          message={t('onboardedMessage')}
        />
      )}
      <RequestTimeline request={request} />
      {state === 'pending' ? (
        <ErasureInventory counts={request.inventory} />
      ) : (
        <Notice {...DELETION_APPEARANCES[state]} message={t(`${state}Notice`)} />
      )}
    </>
  );
}

function RequestTimeline({ request }: RequestProps): ReactNode {
  const { t } = useTranslation('deletion', { keyPrefix: 'detail' });
  const formatSubtitle = (timestamp: string, text: string | null) => {
    const time = formatDayAndTime(timestamp);
    return text ? t('quotation', { time, text }) : time;
  };
  const entries: TimelineEntry[] = [
    {
      ...DELETION_APPEARANCES.pending,
      title: t('recordedBy', { name: request.requesterName }),
      subtitle: formatSubtitle(request.requestedAt, request.note),
    },
  ];
  if (request.state !== 'pending' && request.decidedAt && request.reviewerName) {
    entries.push({
      ...DELETION_APPEARANCES[request.state],
      title: t(`${request.state}By`, { name: request.reviewerName }),
      subtitle: formatSubtitle(request.decidedAt, request.declineReason),
    });
  }
  return <Timeline entries={entries} />;
}
