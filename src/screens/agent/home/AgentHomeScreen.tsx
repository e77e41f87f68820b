// SCAFFOLD
import type { ReactNode } from 'react';

import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { useTerritory } from '@hooks/queries/useProfile';
import { useSession } from '@hooks/useServices';
import { SyncBadge } from '@screens/agent/syncStatus/SyncBadge';
import { SyncWarnings } from '@screens/agent/syncStatus/SyncWarnings';

export function AgentHomeScreen(): ReactNode {
  const { account } = useSession();
  const { data: territory } = useTerritory();
  return (
    <Screen
      header={
        <TabHeader
          title={account.displayName}
          isUserText
          subtitle={territory?.name}
          trailing={<SyncBadge />}
        />
      }
    >
      <SyncWarnings />
    </Screen>
  );
}
