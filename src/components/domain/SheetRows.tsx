import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { FieldMessage } from '@components/ui/TextField';

// A sheet does not virtualize its content.
const MAX_ROW_COUNT = 30;

interface SheetRowsProps<Item> {
  items: Item[];
  /** Must return an element with a key. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyMessage: string;
}

/** The results of a search in a sheet. */
export function SheetRows<Item>({
  items,
  renderItem,
  emptyMessage,
}: SheetRowsProps<Item>): ReactNode {
  const { t } = useTranslation('search');
  const omittedCount = items.length - MAX_ROW_COUNT;
  if (items.length === 0) {
    return <Notice icon={SearchX} message={emptyMessage} />;
  }
  return (
    <>
      <RowGroup>{items.slice(0, MAX_ROW_COUNT).map(renderItem)}</RowGroup>
      {omittedCount > 0 && <FieldMessage hint={t('omittedRows', { count: omittedCount })} />}
    </>
  );
}
