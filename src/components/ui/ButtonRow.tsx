import { createContext, type ReactNode } from 'react';

import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { Row } from './Stack';

export const NarrowButtonRowContext = createContext(false);

/** Buttons of equal height. A narrow window omits their icons, so that the labels do not wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <NarrowButtonRowContext value={useIsNarrowWindow()}>
      <Row gap={10} align="stretch">
        {children}
      </Row>
    </NarrowButtonRowContext>
  );
}
