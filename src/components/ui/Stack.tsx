import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@theme/layout';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fills?: boolean;
}

export function Column({
  gap = spacing.gap,
  align,
  justify,
  fills,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fills && styles.fill, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wraps && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
