import type { ReactNode } from 'react';

import { Text } from '@components/ui/Text';
import type { ColorName } from '@theme/colors';

interface StatusSubtitleProps {
  label: string;
  color: ColorName;
  categoryName: string;
}

/** A row's subtitle. The status is first, so that truncation shortens only categoryName. */
export function StatusSubtitle({ label, color, categoryName }: StatusSubtitleProps): ReactNode {
  return (
    <>
      <Text variant="labelSemiBold" color={color}>
        {label}
      </Text>
      {categoryName !== '' && ` · ${categoryName}`}
    </>
  );
}
