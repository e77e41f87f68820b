import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@components/ui/Skeleton';
import { Column } from '@components/ui/Stack';
import { radii, spacing } from '@theme/layout';

const BUBBLE_HEIGHTS = [86, 42, 42, 64];

export function ThreadSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      gap={24}
      justify="flex-end"
      fills
      style={styles.container}
    >
      {BUBBLE_HEIGHTS.map((height, index) => (
        <Column key={index} align={index % 2 ? 'flex-end' : 'flex-start'}>
          <Skeleton width={index % 2 ? '58%' : '76%'} height={height} radius={radii.card} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: spacing.screenMargin } });
