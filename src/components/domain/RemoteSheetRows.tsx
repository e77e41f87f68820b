import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@components/ui/QueryView';
import { FieldMessage } from '@components/ui/TextField';
import { SheetRows } from './SheetRows';

type RemoteSheetRowsProps<Item> = Omit<ComponentProps<typeof SheetRows<Item>>, 'items'> & {
  query: UseQueryResult<{ items: Item[]; nextOffset: number | null }>;
};

/** The first page of a server search in a sheet. */
export function RemoteSheetRows<Item>({
  query,
  ...rowProps
}: RemoteSheetRowsProps<Item>): ReactNode {
  const { t } = useTranslation('search');
  return (
    <QueryView query={query}>
      {({ items, nextOffset }) => (
        <>
          <SheetRows items={items} {...rowProps} />
          {nextOffset !== null && <FieldMessage hint={t('moreRows')} />}
        </>
      )}
    </QueryView>
  );
}
