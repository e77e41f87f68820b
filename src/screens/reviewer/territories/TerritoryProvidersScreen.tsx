import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import { EmptyState } from '@components/ui/EmptyState';
import { IconButton } from '@components/ui/IconButton';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SearchField } from '@components/ui/SearchField';
import { useTerritoryDetail } from '@hooks/queries/useTerritories';
import { useProviderCounts } from '@hooks/queries/useTerritoryProviders';
import { useSearchText } from '@hooks/useSearchText';
import { PROVIDER_STATUSES } from '@models/provider';
import { countProviders, type TerritoryDetail } from '@models/territory';
import type { StackScreenProps } from '@navigation/routes';
import { TerritoryMap } from './TerritoryMap';
import { TerritoryProviderList } from './TerritoryProviderList';
import { TerritoryProviderMap } from './TerritoryProviderMap';

export function TerritoryProvidersScreen({
  route,
}: StackScreenProps<'TerritoryProviders'>): ReactNode {
  const { t } = useTranslation(['territories', 'search', 'common']);
  const { territoryId } = route.params;
  const [isMapShown, setIsMapShown] = useState(route.params.view === 'map');
  const [selectedStatus, setSelectedStatus] = useState(route.params.status);
  const [text, setText] = useState('');
  const filter = { text: useSearchText(text), status: selectedStatus };
  const query = useTerritoryDetail(territoryId);
  const matchCounts = useProviderCounts(territoryId, filter.text).data;

  const choices = [undefined, ...PROVIDER_STATUSES].map((status) => {
    const name = status ? t(`common:providerStatus.${status}`) : t('providers.all');
    const label = matchCounts ? `${name} ${countProviders(matchCounts, status)}` : name;
    return { value: status, label };
  });
  const hasProviders = query.data !== undefined && countProviders(query.data.providerCounts) > 0;

  const clearFilters = () => {
    setText('');
    setSelectedStatus(undefined);
  };
  const empty = (
    <EmptyState
      icon={SearchX}
      title={t('providers.noMatchTitle')}
      message={t('providers.noMatchMessage')}
      action={{ label: t('search:showAll'), onPress: clearFilters }}
    />
  );
  const renderContent = (territory: TerritoryDetail) => {
    if (!hasProviders) {
      return <TerritoryMap territory={territory} providers={[]} isInteractive />;
    }
    return isMapShown ? (
      <TerritoryProviderMap territory={territory} filter={filter} empty={empty} />
    ) : (
      <TerritoryProviderList territoryId={territoryId} filter={filter} empty={empty} />
    );
  };
  const viewToggle = hasProviders && (
    <IconButton
      icon={isMapShown ? List : MapIcon}
      label={t(isMapShown ? 'providers.showList' : 'providers.showMap')}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );
  const toolbar = hasProviders && (
    <>
      <SearchField placeholder={t('providers.search')} value={text} onChangeText={setText} />
      <ChoiceChips choices={choices} selectedValue={selectedStatus} onSelect={setSelectedStatus} />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detail.providers')}
          subtitle={query.data?.name}
          trailing={viewToggle}
        />
      }
      toolbar={toolbar}
      isScrollable={!query.data}
    >
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
