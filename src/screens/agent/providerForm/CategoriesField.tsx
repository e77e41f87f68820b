import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@components/domain/CategoryPicker';
import { CategoryTile } from '@components/domain/ProviderTile';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useCategoryFormatter } from '@hooks/queries/useCategories';

interface CategoriesFieldProps {
  categoryIds: string[];
  onChange: (categoryIds: string[]) => void;
}

export function CategoriesField({ categoryIds, onChange }: CategoriesFieldProps): ReactNode {
  const { t } = useTranslation(['providers', 'common']);
  const formatCategories = useCategoryFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('form.services')}
          subtitle={formatCategories(categoryIds) || t('form.chooseServices')}
          leading={<CategoryTile categoryId={categoryIds[0]} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('form.services')}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <CategoryPicker selectedIds={categoryIds} onChange={onChange} />
      </Sheet>
    </>
  );
}
