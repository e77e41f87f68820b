import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@components/domain/categoryIcons';
import { CategoryPicker } from '@components/domain/CategoryPicker';
import { Button } from '@components/ui/Button';
import { SelectField } from '@components/ui/SelectField';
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
      <SelectField
        label={t('form.services')}
        icon={getCategoryIcon(categoryIds[0])}
        value={formatCategories(categoryIds) || undefined}
        placeholder={t('form.chooseServices')}
        onPress={() => setIsSheetOpen(true)}
      />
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
