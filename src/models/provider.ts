import { foldText } from '@utils/text';
import type { Schemas } from './apiTypes';
import { removePhoneSeparators } from './phone';

export type Provider = Schemas['ProviderRecord'];
export type ProviderStatus = Schemas['ProviderStatus'];

/** The fields that an agent can set. An omitted field is left unchanged. */
export type ProviderChanges = {
  [Name in keyof Schemas['ProviderFields']]: NonNullable<Schemas['ProviderFields'][Name]>;
};

export interface ProviderUpsert {
  territoryId: string;
  initial?: ProviderChanges;
  changes: ProviderChanges;
}

export type ProviderPin = Pick<Provider, 'lat' | 'lng' | 'pinSource'>;

/** What a list row or a map pin needs. */
export type ProviderSummary = Pick<
  Provider,
  'id' | 'businessName' | 'categoryIds' | 'status' | 'lat' | 'lng'
>;

export interface ProspectFilter {
  searchText: string;
  /** Null matches every status. */
  status: ProviderStatus | null;
}

export const PROVIDER_STATUSES: ProviderStatus[] = [
  'prospect',
  'in_progress',
  'onboarded',
  'rejected',
];
export const EMPTY_PROSPECT_FILTER: ProspectFilter = { searchText: '', status: null };

/** Also removes apostrophes, which keyboards type in several forms. */
export function normalizeName(text: string): string {
  return foldText(text).replace(/['‘’ʼ]/g, '');
}

/**
 * Includes the phone in national form, so that "0803" finds +234803. It is also the sort key for
 * name order: it starts with the name, and a newline sorts before every printable character.
 */
export function buildSearchText({ businessName, contactName, address, phone }: Provider): string {
  return normalizeName(
    [businessName, contactName, address, phone, phone?.replace('+234', '0')].join('\n'),
  );
}

/** A provider matches when its search text contains every term. A phone number is one term. */
export function parseSearchTerms(searchText: string): string[] {
  const phone = removePhoneSeparators(searchText);
  return /^\+?\d+$/.test(phone)
    ? [phone]
    : normalizeName(searchText)
        .split(/[\s,]+/)
        .filter(Boolean);
}
