import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice } from '@components/domain/ErrorNotice';
import { RemoteSheetRows } from '@components/domain/RemoteSheetRows';
import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { SearchField } from '@components/ui/SearchField';
import { Sheet } from '@components/ui/Sheet';
import { useOtherTerritories } from '@hooks/queries/useTerritories';
import { useSearchText } from '@hooks/useSearchText';
import type { Schemas } from '@models/apiTypes';
import type { AssignableAgent } from '@models/territory';
import { OutlineThumbnail } from '@screens/reviewer/territories/OutlineThumbnail';
import { joinDetails } from '@utils/text';
import { useAgentAssignment } from './useAgentAssignment';

interface MoveAgentSheetProps {
  agent: AssignableAgent;
  onClose: () => void;
}

export function MoveAgentSheet({ agent, onClose }: MoveAgentSheetProps): ReactNode {
  const { t } = useTranslation('territories');
  const { mutate, isPending, variables, error } = useAgentAssignment(onClose);
  const [text, setText] = useState('');
  const territoriesQuery = useOtherTerritories(agent.territoryId, useSearchText(text));
  const renderTerritory = (territory: Schemas['TerritorySummary']) => (
    <ListRow
      key={territory.id}
      title={territory.name}
      subtitle={joinDetails(
        t('providerCount', { count: territory.providerCount }),
        t('agentCount', { count: territory.agentNames.length }),
      )}
      leading={<OutlineThumbnail polygon={territory.polygon} />}
      trailing={
        isPending && variables.territory?.id === territory.id ? (
          <ActivityIndicator aria-hidden />
        ) : undefined
      }
      onPress={() => mutate({ agent, territory })}
    />
  );
  return (
    <Sheet
      isOpen
      title={t('agents.move', { name: agent.displayName })}
      isUserText
      message={t('agents.chooseTerritory')}
      onClose={onClose}
      notice={error && <ErrorNotice error={error} />}
      footer={
        <Button
          variant="destructive"
          label={t('agents.remove')}
          isLoading={isPending && variables.territory === null}
          onPress={() => mutate({ agent, territory: null })}
        />
      }
    >
      <SearchField
        placeholder={t('agents.searchTerritories')}
        value={text}
        onChangeText={setText}
      />
      <RemoteSheetRows
        query={territoriesQuery}
        renderItem={renderTerritory}
        emptyMessage={t('agents.noOtherTerritory')}
      />
    </Sheet>
  );
}
