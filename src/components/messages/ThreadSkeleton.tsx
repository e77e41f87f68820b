import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@components/ui/Skeleton';
import { Column } from '@components/ui/Stack';
import { radii, spacing } from '@theme/layout';

const INCOMING = { align: 'flex-start', width: '76%' } as const;
const OUTGOING = { align: 'flex-end', width: '58%' } as const;
const BUBBLES = [
  { ...INCOMING, height: 86 },
  { ...OUTGOING, height: 42 },
  { ...INCOMING, height: 42 },
  { ...OUTGOING, height: 64 },
];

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
      {BUBBLES.map(({ align, width, height }, index) => (
        <Column key={index} align={align}>
          <Skeleton width={width} height={height} radius={radii.card} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: spacing.screenMargin } });
