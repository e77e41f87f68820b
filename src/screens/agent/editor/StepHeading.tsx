import type { ReactNode } from 'react';

import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap={2}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}
