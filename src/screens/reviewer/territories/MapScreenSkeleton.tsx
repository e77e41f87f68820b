import type { ReactNode } from 'react';

import { ListSkeleton, Skeleton } from '@components/ui/Skeleton';
import { radii } from '@theme/layout';

export const MAP_CARD_HEIGHT = 260;

export function MapScreenSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={MAP_CARD_HEIGHT} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
