import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@components/ui/ChoiceChips';
import { SearchField } from '@components/ui/SearchField';
import { useProspectCounts } from '@hooks/queries/useProspects';
import { type ProspectFilter, PROVIDER_STATUSES } from '@models/provider';

interface ProspectFiltersProps {
  filter: ProspectFilter;
  onChange: (filter: ProspectFilter) => void;
}

export function ProspectFilters({ filter, onChange }: ProspectFiltersProps): ReactNode {
  const { t } = useTranslation(['prospects', 'common']);
  const { data: counts } = useProspectCounts(filter.searchText);
  const choices = [null, ...PROVIDER_STATUSES].map((status) => {
    const name = status ? t(`common:providerStatus.${status}`) : t('all');
    return { value: status, label: counts ? `${name} ${counts[status ?? 'all']}` : name };
  });
  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChoiceChips
        choices={choices}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
