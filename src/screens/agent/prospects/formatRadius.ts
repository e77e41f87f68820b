import { formatDistance } from '@i18n/format';
import { i18n } from '@i18n/i18n';

/** "500 m" or "2 km": a whole number of kilometres has no decimal. */
export function formatRadius(radiusM: number): string {
  return radiusM % 1000 === 0
    ? i18n.t('units.kilometres', { value: radiusM / 1000 })
    : formatDistance(radiusM);
}
