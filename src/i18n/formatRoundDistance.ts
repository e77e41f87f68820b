import { formatDistance } from './format';
import { i18n } from './i18n';

/** "500 m" or "2 km": a whole number of kilometres has no decimal. */
export function formatRoundDistance(distanceM: number): string {
  return distanceM % 1000 === 0
    ? i18n.t('units.kilometres', { value: distanceM / 1000 })
    : formatDistance(distanceM);
}
