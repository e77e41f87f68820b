import type { ReactNode } from 'react';

import { Text } from '@components/ui/Text';
import type { ColorName } from '@theme/colors';

/** A status at the end of a row's subtitle. It wraps as a whole. */
export function InlineStatus({ label, color }: { label: string; color: ColorName }): ReactNode {
  return (
    <Text variant="labelSemiBold" color={color}>
      {label.replace(/ /g, '\u00a0')}
    </Text>
  );
}
