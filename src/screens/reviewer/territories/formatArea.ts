import { i18n } from '@i18n/i18n';
import type { Polygon } from '@models/geometry';
import { computeAreaM2 } from '@models/outline';

/** "0.45 km²", "6.2 km²" or "135 km²" */
export function formatArea(polygon: Polygon): string {
  const areaKm2 = computeAreaM2(polygon) / 1_000_000;
  const value = areaKm2 < 10 ? Number(areaKm2.toPrecision(2)) : Math.round(areaKm2);
  return i18n.t('territories:area', { value });
}
