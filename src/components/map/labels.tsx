import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@components/ui/Text';
import type { MapMarker } from '@device/map';
import type { Coordinates } from '@models/geometry';
import type { ColorName } from '@theme/colors';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

// A marker's size is needed before layout, so the width of its text is estimated.
const CHARACTER_WIDTH = 7;
const HORIZONTAL_PADDING = 10;
const PILL_HORIZONTAL_PADDING = 18;
const MAX_LABEL_WIDTH = 176;
const LABEL_HEIGHT = 24;
const DOT_SIZE = 6;

interface LabelOptions {
  id: string;
  position: Coordinates;
  text: string;
  color?: ColorName;
  isPill?: boolean;
  isBelowPosition?: boolean;
  /** Marks position with a dot above the text. */
  hasDot?: boolean;
  /** Clockwise, in radians. */
  angle?: number;
}

export function estimateLabelWidth(text: string, isPill = false): number {
  const padding = isPill ? PILL_HORIZONTAL_PADDING : HORIZONTAL_PADDING;
  return Math.min(MAX_LABEL_WIDTH, text.length * CHARACTER_WIDTH + 2 * padding);
}

function Label({
  text,
  color = 'textPrimary',
  isPill,
  hasDot,
  angle = 0,
}: LabelOptions): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { width: estimateLabelWidth(text, isPill), transform: [{ rotate: `${angle}rad` }] },
      ]}
    >
      {hasDot && <View style={styles.dot} />}
      <View style={[styles.label, isPill && styles.pill]}>
        <Text
          variant={color === 'textTertiary' ? 'caption' : 'captionSemiBold'}
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function buildLabel(options: LabelOptions): MapMarker {
  const { id, position, text, isBelowPosition, isPill, hasDot, angle = 0 } = options;
  const textWidth = estimateLabelWidth(text, isPill);
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const textAnchorY = isBelowPosition ? 0 : 0.5;
  return {
    id: `label/${id}`,
    position,
    width: textWidth * cosine + LABEL_HEIGHT * sine,
    height: textWidth * sine + LABEL_HEIGHT * cosine,
    anchorY: hasDot ? DOT_SIZE / 2 / LABEL_HEIGHT : textAnchorY,
    content: <Label {...options} />,
    contentKey: [text, isPill, hasDot, angle].join(),
  };
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
  },
  label: { maxWidth: '100%' },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
