import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@theme/layout';
import { useTheme } from '@theme/theme';
import { RowGroup } from './Card';
import { ICON_TILE_SIZE } from './IconTile';
import { Column, Row } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.input,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} />
            <Column gap={8} fills>
              <Skeleton width={index % 2 ? '55%' : '72%'} height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 12 },
});
