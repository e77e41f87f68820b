import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@components/domain/categoryIcons';
import { CategoryPicker } from '@components/domain/CategoryPicker';
import { Button } from '@components/ui/Button';
import { Chip, ChipBar } from '@components/ui/Chip';
import { Sheet } from '@components/ui/Sheet';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { formatRoundDistance } from '@i18n/format';
import { NEARBY_RADII_M, type NearbyFilter } from '@models/place';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange: (filter: NearbyFilter) => void;
}

export function NearbyFilters({ filter, onChange }: NearbyFiltersProps): ReactNode {
  const { t } = useTranslation('prospects');
  const formatCategories = useCategoryFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIds = filter.categoryId ? [filter.categoryId] : [];
  const selectCategory = (categoryId: string | null) => {
    onChange({ ...filter, categoryId });
    setIsSheetOpen(false);
  };
  return (
    <>
      <ChipBar>
        <Chip
          role="button"
          icon={filter.categoryId ? getCategoryIcon(filter.categoryId) : ListFilter}
          label={formatCategories(selectedIds) || t('nearby.allServices')}
          isSelected={filter.categoryId !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        {NEARBY_RADII_M.map((radiusM) => (
          <Chip
            key={radiusM}
            label={formatRoundDistance(radiusM)}
            isSelected={radiusM === filter.radiusM}
            onPress={() => onChange({ ...filter, radiusM })}
          />
        ))}
      </ChipBar>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('nearby.chooseService')}
        footer={
          <Button
            variant="secondary"
            label={t('nearby.allServices')}
            onPress={() => selectCategory(null)}
          />
        }
      >
        <CategoryPicker
          selectedIds={selectedIds}
          onChange={(ids) => selectCategory(ids.find((id) => id !== filter.categoryId) ?? null)}
        />
      </Sheet>
    </>
  );
}
