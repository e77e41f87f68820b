import { foldText } from '@utils/text';
import type { Schemas } from './apiTypes';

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

/** Includes the phone in national form, so that "0803" finds +234803. */
export function buildSearchText({ businessName, contactName, address, phone }: Provider): string {
  return foldText(
    [businessName, contactName, address, phone, phone?.replace('+234', '0')].join(' '),
  );
}
