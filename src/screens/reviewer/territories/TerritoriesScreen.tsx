import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { SearchField } from '@components/ui/SearchField';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useTerritoryDirectory } from '@hooks/queries/useTerritories';
import { joinDetails } from '@utils/text';
import { TerritoryList } from './TerritoryList';

export function TerritoriesScreen(): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const query = useTerritoryDirectory();
  const [searchText, setSearchText] = useState('');
  const subtitle =
    query.data &&
    joinDetails(
      t('territoryCount', { count: query.data.territories.length }),
      t('agentCount', { count: query.data.agents.length }),
    );
  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={subtitle} />}
      toolbar={
        Boolean(query.data?.territories.length) && (
          <>
            <SearchField
              placeholder={t('list.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <StaleDataNotice query={query} />
          </>
        )
      }
      footer={
        query.data && (
          <Button
            icon={Plus}
            label={t('list.add')}
            onPress={() => navigation.navigate('TerritoryEditor')}
          />
        )
      }
      isScrollable={!query.data?.territories.length}
    >
      <QueryView query={query}>
        {(directory) => (
          <TerritoryList
            directory={directory}
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
