import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/ui/Avatar';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Notice } from '@components/ui/Notice';
import { QueryView } from '@components/ui/QueryView';
import { SearchField } from '@components/ui/SearchField';
import { FieldMessage } from '@components/ui/TextField';
import { useThreadAgents } from '@hooks/queries/useReviewerThreads';
import type { Schemas } from '@models/apiTypes';
import { foldText, joinDetails } from '@utils/text';

// A sheet does not virtualize its content.
const MAX_ROW_COUNT = 30;

function matchesSearch(agent: Schemas['ThreadAgent'], searchText: string): boolean {
  const agentText = joinDetails(agent.agentName, agent.agentCode, agent.territoryName);
  return foldText(agentText).includes(foldText(searchText.trim()));
}

export function RecipientList({ onSelect }: { onSelect: (agentId: string) => void }): ReactNode {
  const { t } = useTranslation('messages');
  const [searchText, setSearchText] = useState('');
  const agentsQuery = useThreadAgents();

  const renderAgents = ({ items }: Schemas['ThreadAgentList']) => {
    const matches = items.filter((agent) => matchesSearch(agent, searchText));
    if (matches.length === 0) {
      const message = t(items.length > 0 ? 'inbox.noAgentMatch' : 'inbox.noAgents');
      return <Notice icon={SearchX} message={message} />;
    }
    return (
      <>
        <RowGroup>
          {matches.slice(0, MAX_ROW_COUNT).map(({ id, agentName, agentCode, territoryName }) => (
            <ListRow
              key={id}
              title={agentName}
              subtitle={joinDetails(agentCode, territoryName ?? t('thread.noTerritory'))}
              leading={<Avatar name={agentName} />}
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
        {matches.length > MAX_ROW_COUNT && (
          <FieldMessage hint={t('inbox.moreAgents', { count: matches.length - MAX_ROW_COUNT })} />
        )}
      </>
    );
  };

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
