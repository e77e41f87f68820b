import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRemoteRefetch } from '@hooks/queries/useRemoteRefetch';
import { spacing } from '@theme/layout';
import { Button } from './Button';
import { CardList } from './CardList';
import { QueryView } from './QueryView';
import { ListSkeleton } from './Skeleton';

type PagedCardListProps<Item> = Pick<
  ComponentProps<typeof CardList<Item>>,
  'renderItem' | 'header' | 'scrollResetKey'
> & {
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactElement;
  /** Shows a skeleton instead of the previous key's items while a new key loads. */
  hidesPreviousItems?: boolean;
};

/** A CardList of a usePagedQuery result. It loads the next page at the end of the list. */
export function PagedCardList<Item extends { id: string }>({
  query,
  empty,
  hidesPreviousItems,
  ...listProps
}: PagedCardListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refetch = useRemoteRefetch();
  // A row that moves between two page requests arrives on both pages.
  const items = [...new Map(query.data?.map((item) => [item.id, item])).values()];
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });
  const footer = (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <Button variant="secondary" label={t('actions.retry')} onPress={loadNextPage} />
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </View>
  );
  return (
    <CardList
      items={hidesPreviousItems && query.isPlaceholderData ? [] : items}
      getKey={(item) => item.id}
      empty={
        <QueryView query={{ data: query.data, error: query.error, refetch }}>
          {() => (query.isPlaceholderData ? <ListSkeleton /> : empty)}
        </QueryView>
      }
      footer={query.hasNextPage ? footer : undefined}
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.gap } });
