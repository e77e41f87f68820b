import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@theme/colors';
import { useTheme } from '@theme/theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
