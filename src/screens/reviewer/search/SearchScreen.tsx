import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import { EmptyState } from '@components/ui/EmptyState';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SearchField } from '@components/ui/SearchField';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { useSearchText } from '@hooks/useSearchText';
import type { PackageState } from '@models/package';
import { PROVIDER_STATUSES, type ProviderStatus } from '@models/provider';
import type { StackScreenProps } from '@navigation/routes';
import { PackageResults, ProviderResults } from './SearchResults';

const COLLECTIONS = ['packages', 'providers'] as const;
const PACKAGE_STATES: PackageState[] = [
  'submitted',
  'in_review',
  'returned',
  'approved',
  'rejected',
];

export function SearchScreen({ route }: StackScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const initialText = route.params?.text ?? '';
  const [text, setText] = useState(initialText);
  const [collection, setCollection] = useState<(typeof COLLECTIONS)[number]>('packages');
  const [state, setState] = useState<PackageState>();
  const [status, setStatus] = useState<ProviderStatus>();
  const searchText = useSearchText(text);

  const anyChoice = { value: undefined, label: t('anyState') };
  const stateChoices = PACKAGE_STATES.map((value) => ({
    value,
    label: t(`common:packageState.${value}`),
  }));
  const statusChoices = PROVIDER_STATUSES.map((value) => ({
    value,
    label: t(`common:providerStatus.${value}`),
  }));
  const clearFilters = () => {
    setText('');
    setState(undefined);
    setStatus(undefined);
  };
  const isFiltered = Boolean(searchText || (collection === 'packages' ? state : status));
  const empty = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t(`noMatch.${collection}`)}
      message={t('hint')}
      action={{ label: t('showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState icon={Search} title={t(`empty.${collection}`)} message={t('empty.message')} />
  );
  const toolbar = (
    <>
      <SearchField
        autoFocus={initialText === ''}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={setText}
      />
      <SegmentedControl
        choices={COLLECTIONS.map((value) => ({ value, label: t(value) }))}
        selectedValue={collection}
        onSelect={setCollection}
      />
      {collection === 'packages' && (
        <ChoiceChips
          choices={[anyChoice, ...stateChoices]}
          selectedValue={state}
          onSelect={setState}
        />
      )}
      {collection === 'providers' && (
        <ChoiceChips
          choices={[anyChoice, ...statusChoices]}
          selectedValue={status}
          onSelect={setStatus}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      {collection === 'packages' ? (
        <PackageResults text={searchText} state={state} empty={empty} />
      ) : (
        <ProviderResults text={searchText} status={status} empty={empty} />
      )}
    </Screen>
  );
}
