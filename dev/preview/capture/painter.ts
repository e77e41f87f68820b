import { fonts } from '@theme/typography';

type Fill = string | CanvasGradient;
type Box = [x: number, y: number, width: number, height: number];

interface Transform {
  x: number;
  y: number;
  scale: number;
  degrees?: number;
}

/** Returns a random number from min up to max. */
export function generateRandomNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

export function buildColor(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue} ${saturation}% ${lightness}%)`;
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Draws filled shapes, one call each. */
export class Painter {
  private readonly context: CanvasRenderingContext2D;

  constructor(context: CanvasRenderingContext2D) {
    this.context = context;
  }

  fillBox(fill: Fill, box: Box, radius: number | number[] = 0): void {
    this.context.fillStyle = fill;
    this.context.beginPath();
    this.context.roundRect(...box, radius);
    this.context.fill();
  }

  fillGradient(topColor: string, bottomColor: string, box: Box, radius = 0): void {
    const [x, y, width, height] = box;
    const gradient = this.context.createLinearGradient(x, y, x + width / 3, y + height);
    gradient.addColorStop(0, topColor);
    gradient.addColorStop(1, bottomColor);
    this.fillBox(gradient, box, radius);
  }

  fillEllipse(fill: Fill, x: number, y: number, radiusX: number, radiusY = radiusX): void {
    this.context.fillStyle = fill;
    this.context.beginPath();
    this.context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    this.context.fill();
  }

  fillPath(fill: Fill, svgPath: string): void {
    this.context.fillStyle = fill;
    this.context.fill(new Path2D(svgPath));
  }

  strokePath(strokeStyle: string, lineWidth: number, svgPath: string): void {
    Object.assign(this.context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' });
    this.context.stroke(new Path2D(svgPath));
  }

  fillText(
    fillStyle: string,
    text: string,
    [x, y]: [number, number],
    fontSize: number,
    textAlign: CanvasTextAlign = 'left',
  ): void {
    const font = `${fontSize}px ${fonts.semiBold}, sans-serif`;
    Object.assign(this.context, { fillStyle, font, textAlign }).fillText(text, x, y);
  }

  /** Runs draw with the origin at x and y. */
  drawTransformed({ x, y, scale, degrees = 0 }: Transform, draw: () => void): void {
    this.context.save();
    this.context.translate(x, y);
    this.context.rotate((degrees * Math.PI) / 180);
    this.context.scale(scale, scale);
    draw();
    this.context.restore();
  }

  drawClipped(svgPath: string, draw: () => void): void {
    this.context.save();
    this.context.clip(new Path2D(svgPath));
    draw();
    this.context.restore();
  }
}
