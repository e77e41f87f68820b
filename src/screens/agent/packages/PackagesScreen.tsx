import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { TabHeader } from '@components/ui/ScreenHeader';
import { SearchField } from '@components/ui/SearchField';
import { useActionablePackages, usePackageCounts } from '@hooks/queries/usePackageSummaries';
import { useBackButton } from '@hooks/useBackButton';
import type { AgentTabParams } from '@navigation/routes';
import { sumBy } from '@utils/collections';
import { joinDetails } from '@utils/text';
import { PackageList } from './PackageList';
import { StateFilter } from './StateFilter';

export function PackagesScreen({
  navigation,
  route,
}: BottomTabScreenProps<AgentTabParams, 'Packages'>): ReactNode {
  const { t } = useTranslation('packages');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const { data: counts = {} } = usePackageCounts();
  const actionablePackages = useActionablePackages();
  const state = route.params?.state;
  const totalCount = sumBy(Object.values(counts), (count) => count);
  const isSearching = searchText !== null;
  useBackButton(useIsFocused() && isSearching, () => setSearchText(null));

  function clearFilter(): void {
    setSearchText(null);
    navigation.setParams({ state: undefined });
  }

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={joinDetails(
        totalCount > 0 && t('total', { count: totalCount }),
        actionablePackages.length > 0 && t('actionCount', { count: actionablePackages.length }),
      )}
      trailing={
        totalCount > 0 && (
          <IconButton
            icon={Search}
            isHighlighted={isSearching}
            label={t(isSearching ? 'closeSearch' : 'search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
    />
  );
  const toolbar = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <StateFilter
        counts={counts}
        totalCount={totalCount}
        selectedState={state}
        onSelect={(selectedState) => navigation.setParams({ state: selectedState })}
      />
    </>
  );
  return (
    <Screen header={header} toolbar={totalCount > 0 && toolbar} isScrollable={false}>
      <PackageList
        key={state}
        filter={{ state, text: searchText ?? '' }}
        actionablePackages={actionablePackages}
        onClearFilter={totalCount > 0 ? clearFilter : undefined}
      />
    </Screen>
  );
}
