import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewQueueFilter } from '@api/endpoints/reports';
import { RowGroup } from '@components/ui/Card';
import { Chip } from '@components/ui/Chip';
import { ChoiceChips } from '@components/ui/ChoiceChips';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import type { Schemas } from '@models/apiTypes';
import { sumBy } from '@utils/collections';

interface QueueFiltersProps {
  territories: Schemas['TerritoryQueueCount'][];
  filter: ReviewQueueFilter;
  onChange: (filter: ReviewQueueFilter) => void;
}

export function QueueFilters(props: QueueFiltersProps): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const { territories, filter, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const included = territories.filter(({ id }) => id === (filter.territoryId ?? id));
  const packageCount = sumBy(included, (territory) => territory.packageCount);
  const riskCount = sumBy(included, (territory) => territory.riskPackageCount);
  const choices = [
    { value: undefined, label: t('filters.all', { count: packageCount }) },
    { value: true, label: t('filters.withRiskSignals', { count: riskCount }) },
    { value: false, label: t('filters.withoutRiskSignals', { count: packageCount - riskCount }) },
  ];
  return (
    <>
      <ChoiceChips
        choices={choices}
        selectedValue={filter.hasRiskSignals}
        onSelect={(hasRiskSignals) => onChange({ ...filter, hasRiskSignals })}
      >
        <Chip
          role="button"
          icon={MapIcon}
          label={
            territories.find(({ id }) => id === filter.territoryId)?.name ?? t('filters.territory')
          }
          isSelected={filter.territoryId !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChoiceChips>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('filters.territory')}
      >
        <TerritoryChoices
          {...props}
          onChange={(newFilter) => {
            setIsSheetOpen(false);
            onChange(newFilter);
          }}
        />
      </Sheet>
    </>
  );
}

function TerritoryChoices({ territories, filter, onChange }: QueueFiltersProps): ReactNode {
  const { t } = useTranslation('reviewQueue');
  const allTerritories = {
    id: undefined,
    name: t('filters.allTerritories'),
    packageCount: sumBy(territories, (territory) => territory.packageCount),
  };
  return (
    <RowGroup>
      {[allTerritories, ...territories].map(({ id, name, packageCount }) => (
        <ListRow
          key={id ?? 'all'}
          title={name}
          subtitle={t('filters.waiting', { count: packageCount })}
          trailing={id === filter.territoryId && <Icon icon={Check} color="primaryForeground" />}
          onPress={() => onChange({ ...filter, territoryId: id })}
        />
      ))}
    </RowGroup>
  );
}
