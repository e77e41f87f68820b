import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { PROVIDER_STATUS_APPEARANCES } from '@components/domain/StatusBadges';
import { Text } from '@components/ui/Text';
import { useTheme } from '@theme/theme';
import type { MapPin } from './mapContent';

const PIN_PATH = 'M16 39C11 32.5 2 24.5 2 16a14 14 0 0 1 28 0c0 8.5-9 16.5-14 23Z';
const ASPECT_RATIO = 32 / 40;

/** A teardrop whose tip is at the bottom centre of its parent. */
export function PinGlyph({
  pin: { status, color, number, isSelected },
}: {
  pin: MapPin;
}): ReactNode {
  const { colors } = useTheme();
  const appearance = status && PROVIDER_STATUS_APPEARANCES[status];
  const fillColor = isSelected ? 'primary' : (color ?? appearance?.color ?? 'primary');
  const symbolColor = fillColor === 'primary' ? 'onPrimary' : 'surface';
  const width = isSelected ? 36 : 28;
  const hasNumber = number !== undefined;
  return (
    <View style={styles.pin}>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 32 40">
        <Path
          d={PIN_PATH}
          fill={colors[fillColor]}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!appearance && !hasNumber && <Circle cx={16} cy={16} r={5} fill={colors[symbolColor]} />}
      </Svg>
      <View style={[styles.symbol, { width, height: width }]}>
        {hasNumber ? (
          <Text variant="labelSemiBold" color={symbolColor} allowFontScaling={false}>
            {number}
          </Text>
        ) : (
          appearance && (
            <appearance.icon size={width / 2} color={colors[symbolColor]} strokeWidth={2.5} />
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { marginTop: 'auto' },
  symbol: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
