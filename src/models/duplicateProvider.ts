import { computeHaversineDistanceM } from './geometry';
import { normalizeName, type Provider } from './provider';

export const DUPLICATE_RADIUS_M = 100;
// "Barbers" and "Barbing" have the same stem.
const STEM_LENGTH = 4;
const STOP_WORDS = new Set(['and', 'the', 'ltd', 'limited', 'nig', 'enterprises', 'ventures']);

export type ProviderIdentity = Pick<Provider, 'businessName' | 'phone' | 'lat' | 'lng'>;

export interface DuplicateMatch {
  provider: Provider;
  cause: 'phone' | 'name';
  distanceM: number;
}

/** Returns the candidates with the same phone, or with a similar name nearby, nearest first. */
export function matchDuplicates(
  identity: ProviderIdentity,
  candidates: Provider[],
): DuplicateMatch[] {
  return candidates
    .flatMap((provider): DuplicateMatch[] => {
      const distanceM = computeHaversineDistanceM(identity, provider);
      if (identity.phone !== null && identity.phone === provider.phone) {
        return [{ provider, cause: 'phone', distanceM }];
      }
      const isNameMatch =
        distanceM <= DUPLICATE_RADIUS_M &&
        areNamesSimilar(identity.businessName, provider.businessName);
      return isNameMatch ? [{ provider, cause: 'name', distanceM }] : [];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** True when the names differ only in spacing, or one has every word stem of the other. */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  const firstWords = listWords(firstName);
  const secondWords = listWords(secondName);
  if (firstWords.length === 0 || secondWords.length === 0) {
    return false;
  }
  return (
    firstWords.join('') === secondWords.join('') ||
    containsStems(firstWords, secondWords) ||
    containsStems(secondWords, firstWords)
  );
}

function listWords(name: string): string[] {
  return (normalizeName(name).match(/[a-z0-9]+/g) ?? []).filter((word) => !STOP_WORDS.has(word));
}

function containsStems(words: string[], requiredWords: string[]): boolean {
  const stems = new Set(words.map((word) => word.slice(0, STEM_LENGTH)));
  return requiredWords.every((word) => stems.has(word.slice(0, STEM_LENGTH)));
}
