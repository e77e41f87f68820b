import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@components/ui/Text';
import type { MapMarker } from '@device/map';
import type { Coordinates } from '@models/geometry';
import { createProjection, type MapRegion } from '@models/mapRegion';
import type { ColorName } from '@theme/colors';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

// A marker's size is needed before layout, so the width of its text is estimated.
const CHARACTER_WIDTH = 7;
const HORIZONTAL_PADDING = 10;
const MAX_LABEL_WIDTH = 176;
const LABEL_HEIGHT = 24;

interface LabelOptions {
  id: string;
  position: Coordinates;
  text: string;
  color?: ColorName;
  isPill?: boolean;
  isBelowPosition?: boolean;
  /** Clockwise, in radians. */
  angle?: number;
}

export function estimateLabelWidth(text: string): number {
  return Math.min(MAX_LABEL_WIDTH, text.length * CHARACTER_WIDTH + 2 * HORIZONTAL_PADDING);
}

function Label({ text, color = 'textPrimary', isPill, angle = 0 }: LabelOptions): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { width: estimateLabelWidth(text), transform: [{ rotate: `${angle}rad` }] },
      ]}
    >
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
  const { id, position, text, isBelowPosition, isPill, angle = 0 } = options;
  const textWidth = estimateLabelWidth(text);
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  return {
    id: `label/${id}`,
    position,
    width: textWidth * cosine + LABEL_HEIGHT * sine,
    height: textWidth * sine + LABEL_HEIGHT * cosine,
    anchorY: isBelowPosition ? 0 : 0.5,
    content: <Label {...options} />,
    contentKey: [text, isPill, angle].join(),
  };
}

/** Keeps each label that overlaps neither a marker nor an earlier label. */
export function removeOverlappingLabels(
  labels: MapMarker[],
  markers: MapMarker[],
  region: MapRegion,
): MapMarker[] {
  const project = createProjection(region);
  // Markers are padded to the size of a touch target; padding may overlap.
  const getBox = ({ position, width, height, anchorY }: MapMarker) => {
    const { x, y } = project(position);
    return { x, y: y + height * (0.5 - anchorY), width: width - 12, height: height - 4 };
  };
  const occupiedBoxes = markers.map(getBox);
  return labels.filter((label) => {
    const box = getBox(label);
    const isOverlapping = occupiedBoxes.some(
      (other) =>
        Math.abs(other.x - box.x) < (other.width + box.width) / 2 &&
        Math.abs(other.y - box.y) < (other.height + box.height) / 2,
    );
    if (!isOverlapping) {
      occupiedBoxes.push(box);
    }
    return !isOverlapping;
  });
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center' },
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
