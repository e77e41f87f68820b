import { StyleSheet } from 'react-native';

import { spacing } from '@theme/layout';

export const sectionStyles = StyleSheet.create({
  /** A row of a RowGroup. */
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 10 },
  fill: { flex: 1 },
});
