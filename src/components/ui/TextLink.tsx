import type { ReactNode } from 'react';

import { MIN_TOUCH_TARGET } from '@theme/layout';
import { textStyles } from '@theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (MIN_TOUCH_TARGET - textStyles.labelSemiBold.lineHeight) / 2;

export interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} hitSlop={HIT_SLOP}>
      <Text variant="labelSemiBold" color="primaryForeground">
        {label}
      </Text>
    </Touchable>
  );
}
