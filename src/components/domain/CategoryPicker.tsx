import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/ui/Chip';
import { Notice } from '@components/ui/Notice';
import { SearchField } from '@components/ui/SearchField';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { FieldMessage } from '@components/ui/TextField';
import { useCategories } from '@hooks/queries/useCategories';
import { type Category, MAX_CATEGORY_COUNT } from '@models/category';
import { groupBy } from '@utils/collections';
import { matchesSearch } from '@utils/text';
import { getCategoryIcon } from './categoryIcons';

interface CategoryPickerProps {
  selectedIds: string[];
  onChange: (categoryIds: string[]) => void;
}

export function CategoryPicker({ selectedIds, onChange }: CategoryPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // The group in which a selection above the limit was attempted; the error shows there.
  const [refusedGroupName, setRefusedGroupName] = useState<string | null>(null);
  const matches = useCategories().filter(({ name, groupName }) =>
    matchesSearch(searchText, name, groupName),
  );

  const toggleCategory = ({ id, groupName }: Category) => {
    const nextIds = selectedIds.includes(id)
      ? selectedIds.filter((selectedId) => selectedId !== id)
      : [...selectedIds, id];
    const exceedsLimit = nextIds.length > MAX_CATEGORY_COUNT;
    setRefusedGroupName(exceedsLimit ? groupName : null);
    if (!exceedsLimit) {
      onChange(nextIds);
    }
  };

  return (
    <Column gap={16}>
      <SearchField
        placeholder={t('categories.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length === 0 && <Notice icon={SearchX} message={t('categories.noMatch')} />}
      {[...groupBy(matches, (category) => category.groupName)].map(([groupName, categories]) => (
        <Column key={groupName} gap={8}>
          <Text role="heading" variant="labelSemiBold" color="textSecondary">
            {groupName}
          </Text>
          <Row gap={8} wraps>
            {categories.map((category) => (
              <Chip
                key={category.id}
                role="checkbox"
                icon={getCategoryIcon(category.id)}
                label={category.name}
                isSelected={selectedIds.includes(category.id)}
                onPress={() => toggleCategory(category)}
              />
            ))}
          </Row>
          {refusedGroupName === groupName && (
            <FieldMessage error={t('categories.limit', { count: MAX_CATEGORY_COUNT })} />
          )}
        </Column>
      ))}
    </Column>
  );
}
