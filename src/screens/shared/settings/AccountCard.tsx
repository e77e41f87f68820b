import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/ui/Avatar';
import { Skeleton } from '@components/ui/Skeleton';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { useLastSyncAt, useTerritory } from '@hooks/queries/useProfile';
import { useSession } from '@hooks/useServices';

export function AccountCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { account, agent } = useSession();
  return (
    <SummaryCard>
      <Row>
        <Avatar name={account.displayName} />
        <Column gap={2} fills>
          <Text variant="heading" isUserText>
            {account.displayName}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`roles.${account.role}`)}
          </Text>
        </Column>
      </Row>
      <Row align="flex-start">
        <Column gap={2} fills>
          <Text variant="caption" color="textSecondary">
            {t('agentCode')}
          </Text>
          <Text variant="monospace">{account.agentCode}</Text>
        </Column>
        <Column gap={2} fills>
          <Text variant="caption" color="textSecondary">
            {t('territory')}
          </Text>
          {agent ? <TerritoryName /> : <Text variant="bodySemiBold">{t('allTerritories')}</Text>}
        </Column>
      </Row>
    </SummaryCard>
  );
}

function TerritoryName(): ReactNode {
  const { t } = useTranslation('settings');
  const { data: territory } = useTerritory();
  const { data: lastSyncAt } = useLastSyncAt();
  if (territory === undefined || (territory === null && !lastSyncAt)) {
    return <Skeleton width={80} height={22} />;
  }
  return <Text variant="bodySemiBold">{territory?.name ?? t('noTerritory')}</Text>;
}
