import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { RowGroup } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { SearchField } from '@components/ui/SearchField';
import { Sheet, type SheetProps } from '@components/ui/Sheet';
import { ListSkeleton } from '@components/ui/Skeleton';
import { FieldMessage } from '@components/ui/TextField';
import { describeError } from '@services/describeError';

// The list is not virtualized; the search reaches the other rows.
const MAX_ROW_COUNT = 30;

interface SearchSheetProps extends Omit<SheetProps, 'isOpen' | 'children'> {
  search: ComponentProps<typeof SearchField>;
  /** Undefined until they have loaded. */
  rows: ReactElement[] | undefined;
  emptyMessage: string;
  error?: Error | null;
}

export function SearchSheet({
  search,
  rows,
  emptyMessage,
  error,
  ...sheetProps
}: SearchSheetProps): ReactNode {
  return (
    <Sheet isOpen {...sheetProps}>
      <SearchField {...search} />
      {error && <FieldMessage error={describeError(error)} />}
      {!rows && !error && <ListSkeleton rowCount={3} />}
      {rows?.length === 0 && <Notice icon={SearchX} message={emptyMessage} />}
      {rows && rows.length > 0 && <RowGroup>{rows.slice(0, MAX_ROW_COUNT)}</RowGroup>}
    </Sheet>
  );
}
