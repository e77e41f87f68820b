import { formatPhone, isValidPhone, removePhoneSeparators } from './phone';
import type { Provider, ProviderChanges, ProviderPin } from './provider';

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 250;

export interface ProviderFormValues {
  businessName: string;
  contactName: string;
  phone: string;
  address: string;
  categoryIds: string[];
  pin: ProviderPin | null;
}

export type ProviderFields = ProviderChanges & ProviderPin & Pick<Provider, 'businessName'>;

type ProviderFormError = 'businessNameRequired' | 'phoneRequired' | 'phoneInvalid' | 'pinRequired';

export function buildFormValues(provider: Provider | null): ProviderFormValues {
  return {
    businessName: provider?.businessName ?? '',
    contactName: provider?.contactName ?? '',
    phone: formatPhone(provider?.phone ?? ''),
    address: provider?.address ?? '',
    categoryIds: provider?.categoryIds ?? [],
    pin: provider && { lat: provider.lat, lng: provider.lng, pinSource: provider.pinSource },
  };
}

/** For a new provider. A pin from the receiver is set without any input. */
export function hasUserInput({ categoryIds, pin, ...textValues }: ProviderFormValues): boolean {
  return (
    Object.values(textValues).some(Boolean) || categoryIds.length > 0 || pin?.pinSource === 'map'
  );
}

/** A provider saved from a place can lack a phone until its package is submitted. */
export function isPhoneOptional(provider: Provider | null): boolean {
  return provider?.phone === null;
}

export function validateProviderForm(
  { businessName, phone, pin }: ProviderFormValues,
  provider: Provider | null,
): Partial<Record<keyof ProviderFormValues, ProviderFormError>> {
  const hasPhone = phone.trim() !== '';
  return {
    ...(businessName.trim() === '' && { businessName: 'businessNameRequired' }),
    ...(!hasPhone && !isPhoneOptional(provider) && { phone: 'phoneRequired' }),
    ...(hasPhone && !isValidPhone(phone) && { phone: 'phoneInvalid' }),
    ...(!pin && { pin: 'pinRequired' }),
  };
}

export function parseFormValues(values: ProviderFormValues): ProviderFields {
  if (!values.pin) {
    throw new Error('pin is null; expected validated form values');
  }
  const phone = removePhoneSeparators(values.phone);
  return {
    businessName: values.businessName.trim(),
    contactName: values.contactName.trim(),
    address: values.address.trim(),
    categoryIds: values.categoryIds,
    ...(phone !== '' && { phone }),
    ...values.pin,
  };
}

/** Returns only the fields that differ, so that two agents' edits of one provider merge. */
export function diffProviderFields(
  original: Provider,
  { businessName, contactName, phone, address, categoryIds, lat, lng, pinSource }: ProviderFields,
  timestamp: string,
): ProviderChanges {
  const isPinMoved = lat !== original.lat || lng !== original.lng;
  return {
    ...(businessName !== original.businessName && { businessName }),
    ...(contactName !== original.contactName && { contactName }),
    ...(phone !== undefined && phone !== original.phone && { phone }),
    ...(address !== original.address && { address }),
    ...(categoryIds?.join() !== original.categoryIds.join() && { categoryIds }),
    ...(isPinMoved && { lat, lng, pinSource, pinMovedAt: timestamp }),
  };
}
