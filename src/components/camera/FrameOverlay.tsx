import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FRAMES, VIEWFINDER_SIZE } from '@models/cameraFrame';
import type { Rectangle } from '@models/dimensions';
import { darkColors } from '@theme/colors';

const CORNER_RADIUS = 12;
const CORNER_ARM_LENGTH = 22;

function buildOutlinePath({ x, y, width, height }: Rectangle, radiusX: number, radiusY: number) {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x} ${y + radiusY} ${arc} ${x + radiusX} ${y}`,
    `H${right - radiusX} ${arc} ${right} ${y + radiusY}`,
    `V${bottom - radiusY} ${arc} ${right - radiusX} ${bottom}`,
    `H${x + radiusX} ${arc} ${x} ${bottom - radiusY} Z`,
  ].join(' ');
}

function buildCornersPath({ x, y, width, height }: Rectangle) {
  const [radius, arm] = [CORNER_RADIUS, CORNER_ARM_LENGTH];
  const arc = `a${radius} ${radius} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x} ${y + radius + arm} v${-arm} ${arc} ${radius} ${-radius} h${arm}`,
    `M${right - radius - arm} ${y} h${arm} ${arc} ${radius} ${radius} v${arm}`,
    `M${right} ${bottom - radius - arm} v${arm} ${arc} ${-radius} ${radius} h${-arm}`,
    `M${x + radius + arm} ${bottom} h${-arm} ${arc} ${-radius} ${-radius} v${-arm}`,
  ].join(' ');
}

/** Dims the viewfinder outside the frame: an oval for a face, a rectangle for a document. */
export function FrameOverlay({ shape }: { shape: keyof typeof FRAMES }): ReactNode {
  const { width, height } = VIEWFINDER_SIZE;
  const frame = FRAMES[shape];
  const isFace = shape === 'face';
  const outlinePath = isFace
    ? buildOutlinePath(frame, frame.width / 2, frame.height / 2)
    : buildOutlinePath(frame, CORNER_RADIUS, CORNER_RADIUS);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${outlinePath}`}
          fill={darkColors.background}
          fillOpacity={0.66}
          fillRule="evenodd"
        />
        <Path
          d={isFace ? outlinePath : buildCornersPath(frame)}
          fill="none"
          stroke={darkColors.primary}
          strokeWidth={isFace ? 2 : 3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
