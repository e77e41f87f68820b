import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetRows } from '@components/domain/SheetRows';
import { Avatar } from '@components/ui/Avatar';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SearchField } from '@components/ui/SearchField';
import { useThreadAgents } from '@hooks/queries/useReviewerThreads';
import type { Schemas } from '@models/apiTypes';
import { matchesSearch } from '@utils/matchesSearch';
import { joinDetails } from '@utils/text';

export function RecipientList({ onSelect }: { onSelect: (agentId: string) => void }): ReactNode {
  const { t } = useTranslation('messages');
  const [searchText, setSearchText] = useState('');
  const agentsQuery = useThreadAgents();

  const renderAgents = ({ items }: Schemas['ThreadAgentList']) => (
    <SheetRows
      items={items.filter(({ agentName, agentCode, territoryName }) =>
        matchesSearch(searchText, agentName, agentCode, territoryName ?? ''),
      )}
      renderItem={({ id, agentName, agentCode, territoryName }) => (
        <ListRow
          key={id}
          title={agentName}
          subtitle={joinDetails(agentCode, territoryName ?? t('thread.noTerritory'))}
          leading={<Avatar name={agentName} />}
          onPress={() => onSelect(id)}
        />
      )}
      emptyMessage={t(items.length > 0 ? 'inbox.noAgentMatch' : 'inbox.noAgents')}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t('inbox.searchAgents')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={agentsQuery}>{renderAgents}</QueryView>
    </>
  );
}
