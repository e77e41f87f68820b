import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@components/domain/CategoryPicker';
import { Button } from '@components/ui/Button';
import { Text } from '@components/ui/Text';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { MAX_CATEGORY_COUNT } from '@models/category';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';
import type { StepProps } from './usePackageEditor';

export function CategoriesStep({ editor }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const formatCategories = useCategoryFormatter();
  const selectedIds = editor.details.categoryIds;
  const selection = t('categories.selection', {
    count: selectedIds.length,
    maxCount: MAX_CATEGORY_COUNT,
    names: formatCategories(selectedIds),
  });
  const footer = (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center" numberOfLines={2}>
        {selectedIds.length > 0 ? selection : t('categories.none')}
      </Text>
      <Button label={t('next')} onPress={editor.openNextStep} />
    </>
  );
  return (
    <StepLayout editor={editor} footer={footer}>
      <StepHeading
        title={t('categories.heading')}
        message={t('categories.message', { maxCount: MAX_CATEGORY_COUNT })}
      />
      <CategoryPicker
        selectedIds={selectedIds}
        onChange={(categoryIds) => editor.applyEdits({ categoryIds })}
      />
    </StepLayout>
  );
}
