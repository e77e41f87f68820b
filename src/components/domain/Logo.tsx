import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { darkColors } from '@theme/colors';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={19} fill={darkColors.primary} />
      <Path
        d="M32 11c-9.4 0-17 7.3-17 16.4C15 39 32 54 32 54s17-15 17-26.6C49 18.3 41.4 11 32 11z"
        fill={darkColors.onPrimary}
      />
      <Path
        d="m24.5 28 5.3 5.3L40 23"
        fill="none"
        stroke={darkColors.primary}
        strokeWidth={4.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
