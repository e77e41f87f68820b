import { UTCDateMini } from '@date-fns/utc';
import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';

import { toLagosDate } from '@utils/time';

export const IDENTITY_NUMBER_LENGTH = 11;
export const MIN_AGE_YEARS = 18;

/** Each field holds what the agent has typed so far, which may be incomplete. */
export interface Identity {
  bvn: string;
  nin: string;
  fullName: string;
  /** YYYY-MM-DD once complete. */
  dob: string;
  cacNumber: string | null;
}

export function isValidIdentityNumber(digits: string): boolean {
  return /^\d+$/.test(digits) && digits.length === IDENTITY_NUMBER_LENGTH;
}

export function isValidCacNumber(cacNumber: string): boolean {
  return /^(RC|BN)\d{1,8}$/.test(cacNumber);
}

/** Returns null unless dob is a real date in the form YYYY-MM-DD. */
export function computeAge(dob: string, now: number): number | null {
  const [year = 0, month = 0, day = 0] = dob.split('-').map(Number);
  if (!/^(19|20)\d\d-\d\d-\d\d$/.test(dob) || !isExists(year, month - 1, day)) {
    return null;
  }
  return differenceInYears(toLagosDate(now), new UTCDateMini(year, month - 1, day));
}

export function isIdentityComplete(identity: Identity, now: number): boolean {
  return (
    isValidIdentityNumber(identity.bvn) &&
    isValidIdentityNumber(identity.nin) &&
    identity.fullName.trim() !== '' &&
    (computeAge(identity.dob, now) ?? 0) >= MIN_AGE_YEARS &&
    (identity.cacNumber === null || isValidCacNumber(identity.cacNumber))
  );
}

/** "220 0000 1904" */
export function groupIdentityDigits(digits: string): string {
  return [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].join(' ').trim();
}

/** "••• •••• 1904" */
export function maskIdentityNumber(digits: string): string {
  return `••• •••• ${digits.slice(-4)}`;
}
