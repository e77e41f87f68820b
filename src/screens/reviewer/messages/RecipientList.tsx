import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteSheetRows } from '@components/domain/RemoteSheetRows';
import { Avatar } from '@components/ui/Avatar';
import { ListRow } from '@components/ui/ListRow';
import { SearchField } from '@components/ui/SearchField';
import { useThreadAgents } from '@hooks/queries/useReviewerThreads';
import { useSearchText } from '@hooks/useSearchText';
import { joinDetails } from '@utils/text';

export function RecipientList({ onSelect }: { onSelect: (agentId: string) => void }): ReactNode {
  const { t } = useTranslation('messages');
  const [text, setText] = useState('');
  const searchText = useSearchText(text);
  const agentsQuery = useThreadAgents(searchText);
  return (
    <>
      <SearchField placeholder={t('inbox.searchAgents')} value={text} onChangeText={setText} />
      <RemoteSheetRows
        query={agentsQuery}
        renderItem={({ id, agentName, agentCode, territoryName }) => (
          <ListRow
            key={id}
            title={agentName}
            subtitle={joinDetails(agentCode, territoryName ?? t('thread.noTerritory'))}
            leading={<Avatar name={agentName} />}
            onPress={() => onSelect(id)}
          />
        )}
        emptyMessage={t(searchText ? 'inbox.noAgentMatch' : 'inbox.noAgents')}
      />
    </>
  );
}
