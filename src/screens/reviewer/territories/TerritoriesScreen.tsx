import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { SearchField } from '@components/ui/SearchField';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useTerritories, useTerritoryCounts } from '@hooks/queries/useTerritories';
import { useSearchText } from '@hooks/useSearchText';
import { joinDetails } from '@utils/text';
import { TerritoryList } from './TerritoryList';

export function TerritoriesScreen(): ReactNode {
  const { t } = useTranslation('territories');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const searchText = useSearchText(text);
  const query = useTerritories(searchText);
  const counts = useTerritoryCounts().data;
  const subtitle =
    counts &&
    joinDetails(
      t('territoryCount', { count: counts.territoryCount }),
      t('agentCount', { count: counts.agentCount }),
    );
  const isSearchShown = Boolean(
    text || searchText || query.data?.length || query.isPlaceholderData,
  );
  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={subtitle} />}
      toolbar={
        isSearchShown && (
          <>
            <SearchField placeholder={t('list.search')} value={text} onChangeText={setText} />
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
      isScrollable={false}
    >
      <TerritoryList
        query={query}
        counts={counts}
        searchText={searchText}
        onClearSearch={() => setText('')}
      />
    </Screen>
  );
}
