/** The encoded polyline format, which is accurate to about 1 m. */
import type { Coordinates } from './geometry';

const UNITS_PER_DEGREE = 100_000;
const DIGIT_BASE = 32;
const FIRST_CHARACTER_CODE = 63;

function encodeStep(step: number): string {
  let value = step < 0 ? -2 * step - 1 : 2 * step;
  let text = '';
  for (; value >= DIGIT_BASE; value = Math.floor(value / DIGIT_BASE)) {
    text += String.fromCharCode(FIRST_CHARACTER_CODE + DIGIT_BASE + (value % DIGIT_BASE));
  }
  return text + String.fromCharCode(FIRST_CHARACTER_CODE + value);
}

function decodeSteps(text: string): number[] {
  const steps = [];
  let [value, weight] = [0, 1];
  for (let index = 0; index < text.length; index += 1) {
    const digit = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    value += (digit % DIGIT_BASE) * weight;
    weight *= DIGIT_BASE;
    if (digit < DIGIT_BASE) {
      steps.push(value % 2 === 0 ? value / 2 : -(value + 1) / 2);
      [value, weight] = [0, 1];
    }
  }
  return steps;
}

export function encodePath(path: Coordinates[]): string {
  const units = path.flatMap(({ lat, lng }) => [
    Math.round(lat * UNITS_PER_DEGREE),
    Math.round(lng * UNITS_PER_DEGREE),
  ]);
  return units.map((value, index) => encodeStep(value - (units[index - 2] ?? 0))).join('');
}

export function decodePath(text: string): Coordinates[] {
  const steps = decodeSteps(text);
  const path = [];
  let [latUnits, lngUnits] = [0, 0];
  for (let index = 0; index < steps.length; index += 2) {
    latUnits += steps[index] ?? 0;
    lngUnits += steps[index + 1] ?? 0;
    path.push({ lat: latUnits / UNITS_PER_DEGREE, lng: lngUnits / UNITS_PER_DEGREE });
  }
  return path;
}
