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
import { PROVIDER_STATUSES, type ProviderStatus } from '@models/provider';
import type { TerritoryDetail } from '@models/territory';
import type { StackScreenProps } from '@navigation/routes';
import { matchesSearch } from '@utils/matchesSearch';
import { TerritoryMap } from './TerritoryMap';
import { TerritoryProviderList } from './TerritoryProviderList';

export function TerritoryProvidersScreen({
  route,
}: StackScreenProps<'TerritoryProviders'>): ReactNode {
  const { t } = useTranslation(['territories', 'search', 'common']);
  const query = useTerritoryDetail(route.params.territoryId);
  const [isMapShown, setIsMapShown] = useState(route.params.view === 'map');
  const [selectedStatus, setSelectedStatus] = useState(route.params.status ?? null);
  const [searchText, setSearchText] = useState('');

  const allProviders = query.data?.providers ?? [];
  const matches = allProviders.filter((provider) =>
    matchesSearch(searchText, provider.businessName),
  );
  const filterByStatus = (status: ProviderStatus | null) =>
    matches.filter((provider) => status === null || provider.status === status);
  const providers = filterByStatus(selectedStatus);
  const choices = [null, ...PROVIDER_STATUSES].map((status) => {
    const name = status ? t(`common:providerStatus.${status}`) : t('providers.all');
    return { value: status, label: `${name} ${filterByStatus(status).length}` };
  });
  const hasProviders = allProviders.length > 0;
  const hasNoMatch = hasProviders && providers.length === 0;

  const clearFilters = () => {
    setSearchText('');
    setSelectedStatus(null);
  };
  const renderContent = (territory: TerritoryDetail) => {
    if (hasNoMatch) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('providers.noMatchTitle')}
          message={t('providers.noMatchMessage')}
          action={{ label: t('search:showAll'), onPress: clearFilters }}
        />
      );
    }
    return isMapShown || !hasProviders ? (
      <TerritoryMap territory={territory} providers={providers} fitKey={searchText} isInteractive />
    ) : (
      <TerritoryProviderList providers={providers} />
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
      <SearchField
        placeholder={t('providers.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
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
      isScrollable={!query.data || hasNoMatch}
    >
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
