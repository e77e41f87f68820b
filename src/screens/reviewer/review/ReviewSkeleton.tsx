import type { ReactNode } from 'react';

import { ListSkeleton, Skeleton } from '@components/ui/Skeleton';
import { Row } from '@components/ui/Stack';
import { radii } from '@theme/layout';

export function ReviewSkeleton(): ReactNode {
  return (
    <>
      <ListSkeleton rowCount={3} />
      <Skeleton width="45%" height={20} />
      <Row justify="space-between" gap={0}>
        <Skeleton width="34%" height={136} />
        <Skeleton width="63%" height={136} />
      </Row>
      <Skeleton width="30%" height={20} />
      <Skeleton height={180} radius={radii.card} />
    </>
  );
}
