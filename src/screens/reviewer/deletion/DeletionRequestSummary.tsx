import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@components/domain/ProviderTile';
import { Badge, type StatusAppearance } from '@components/ui/Badge';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { useNow } from '@hooks/useNow';
import { formatTimeAgo } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { formatPhone } from '@models/phone';
import { joinDetails } from '@utils/text';

export const DELETION_APPEARANCES: Record<Schemas['DeletionState'], StatusAppearance> = {
  pending: { icon: Clock, color: 'warning' },
  erased: { icon: ShieldCheck, color: 'success' },
  declined: { icon: Undo2, color: 'textSecondary' },
};

interface SummaryProps {
  request: Schemas['DeletionRequestSummary'];
}

export function DeletionRequestRow({
  request,
  onPress,
}: SummaryProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation('deletion');
  const timeAgo = formatTimeAgo(request.decidedAt ?? request.requestedAt, useNow());
  return (
    <ListRow
      title={request.businessName || t('erasedProvider')}
      subtitle={joinDetails(request.territoryName, timeAgo)}
      leading={<RequestTile request={request} />}
      trailing={<RequestBadge request={request} />}
      onPress={onPress}
    />
  );
}

/** Truncates nothing, because the reviewer must be sure which provider is erased. */
export function DeletionRequestCard({
  request,
}: {
  request: Schemas['DeletionRequestDetails'];
}): ReactNode {
  const { t } = useTranslation('deletion');
  const { address, businessName, contactName, phone } = request;
  const details = [joinDetails(contactName, phone && formatPhone(phone)), address].filter(Boolean);
  return (
    <SummaryCard>
      <Row justify="space-between" align="flex-start">
        <RequestTile request={request} />
        <RequestBadge request={request} />
      </Row>
      <Column gap={4}>
        <Text role="heading" variant="heading" isUserText>
          {businessName || t('erasedProvider')}
        </Text>
        {details.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {details.join('\n')}
          </Text>
        )}
      </Column>
    </SummaryCard>
  );
}

function RequestTile({ request }: SummaryProps): ReactNode {
  return request.state === 'erased' ? (
    <IconTile icon={UserRoundX} />
  ) : (
    <CategoryTile categoryId={request.categoryIds[0]} />
  );
}

function RequestBadge({ request }: SummaryProps): ReactNode {
  const { t } = useTranslation('deletion');
  return <Badge {...DELETION_APPEARANCES[request.state]} label={t(`states.${request.state}`)} />;
}
