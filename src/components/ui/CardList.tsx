import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Adjacent items with an equal group key share a card. By default all items share one. */
  getGroupKey?: (item: Item) => string;
  /** Rendered above each card, with the card's first item. */
  renderGroupHeader?: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
  /** A change scrolls to the top, as after a new search or filter. */
  scrollResetKey?: string;
}

// Rows that are added above the first one must appear instead of staying scrolled out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualized list whose rows look like a RowGroup. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getGroupKey,
  renderGroupHeader,
  header,
  footer,
  empty,
  onEndReached,
  scrollResetKey,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  const isSameGroup = (item: Item, neighbor: Item | undefined) =>
    neighbor !== undefined && getGroupKey?.(neighbor) === getGroupKey?.(item);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const isFirst = !isSameGroup(item, items[index - 1]);
        const isLast = !isSameGroup(item, items[index + 1]);
        return (
          <>
            {isFirst && renderGroupHeader?.(item)}
            <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
              {renderItem(item, index)}
            </View>
          </>
        );
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
  header: { paddingBottom: spacing.gap },
  // The divider is a top border. FlashList ignores a height change of 1 px, so a row can overlap
  // the bottom edge of the row above it.
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
