import { type PointerEvent, type ReactNode, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '@device/capture';
import type { Stroke } from '@models/signature';
import { lightColors } from '@theme/colors';
import { copyCanvasBitmap, FILL_PARENT, getContext } from './canvasBitmap';

const PIXEL_RATIO = 2;
const PEN = { strokeStyle: lightColors.textPrimary, lineWidth: 2.5, lineCap: 'round' };
const CANVAS_STYLE = { ...FILL_PARENT, touchAction: 'none', cursor: 'crosshair' };

export function PreviewSignaturePad({ ref, onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const strokesRef = useRef<Stroke[]>([]);

  const resetCanvas = () => {
    const context = getContext(canvasRef.current);
    context.canvas.width = context.canvas.clientWidth * PIXEL_RATIO;
    context.canvas.height = context.canvas.clientHeight * PIXEL_RATIO;
    Object.assign(context, PEN).scale(PIXEL_RATIO, PIXEL_RATIO);
    strokesRef.current = [];
  };

  useImperativeHandle(ref, () => ({
    clear: resetCanvas,
    readBitmap: async () => copyCanvasBitmap(getContext(canvasRef.current).canvas),
  }));

  const extendStroke = ({ currentTarget, nativeEvent, pointerId }: PointerEvent) => {
    const stroke = strokesRef.current.at(-1);
    if (!stroke || !currentTarget.hasPointerCapture(pointerId)) {
      return;
    }
    const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    // A canvas draws no line of zero length.
    const start = stroke.at(-1) ?? { ...point, x: point.x - 0.1 };
    getContext(canvasRef.current).stroke(
      new Path2D(`M${start.x} ${start.y} L${point.x} ${point.y}`),
    );
    stroke.push(point);
  };

  const startStroke = (event: PointerEvent) => {
    if (strokesRef.current.length === 0) {
      resetCanvas();
    }
    event.currentTarget.setPointerCapture(event.pointerId);
    strokesRef.current.push([]);
    extendStroke(event);
  };

  return (
    <canvas
      ref={canvasRef}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={() => onChange([...strokesRef.current])}
      style={CANVAS_STYLE}
    />
  );
}
