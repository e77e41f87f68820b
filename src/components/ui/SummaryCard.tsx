import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SUMMARY_GRADIENT } from '@theme/colors';
import { ThemeContext, themes } from '@theme/theme';
import { Card } from './Card';

/** A navy card. Its children use the dark theme, whatever the app's theme. */
export function SummaryCard({ children }: { children: ReactNode }): ReactNode {
  const gradientId = useId();
  return (
    <ThemeContext value={themes.dark}>
      <Card>
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={SUMMARY_GRADIENT.start} />
                <Stop offset="1" stopColor={SUMMARY_GRADIENT.end} />
              </LinearGradient>
            </Defs>
            <Rect width="1" height="1" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children}
      </Card>
    </ThemeContext>
  );
}
