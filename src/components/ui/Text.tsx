import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@theme/colors';
import { useTheme } from '@theme/theme';
import { fonts, textStyles, type TextVariant } from '@theme/typography';

export const MAX_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Sets a title or heading in Inter: Space Grotesk lacks Hausa letters and Yoruba tone marks. */
  isUserText?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isUserText,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        isUserText && styles.userText,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ userText: { fontFamily: fonts.bold } });
