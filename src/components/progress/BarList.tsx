import type { ReactNode } from 'react';

import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { ColorName } from '@theme/colors';

interface Bar {
  label: string;
  count: number;
  color: ColorName;
}

/** Labelled bars on one scale, which the largest count fills. */
export function BarList({ bars }: { bars: Bar[] }): ReactNode {
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  return bars.map(({ label, count, color }, index) => (
    <Column key={index} gap={6} accessible>
      <Row>
        <Column fills>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        </Column>
        <Text variant="heading">{count}</Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar label={label} fraction={count / maxCount} color={color} />
      </Column>
    </Column>
  ));
}
