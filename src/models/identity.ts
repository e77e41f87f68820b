import { UTCDateMini } from '@date-fns/utc';
import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';

import { formatInLagos, toLagosDate } from '@utils/time';

export const IDENTITY_NUMBER_LENGTH = 11;
const MIN_AGE_YEARS = 18;
export const MAX_FULL_NAME_LENGTH = 120;

/** Each field holds what the agent has typed so far, which may be incomplete. */
export interface Identity {
  bvn: string;
  nin: string;
  fullName: string;
  /** YYYY-MM-DD once complete. */
  dob: string;
  cacNumber: string | null;
}

export type IdentityField = keyof Identity;
export type IdentityError =
  'missing' | 'wrong_length' | 'invalid_date' | 'under_age' | 'missing_prefix' | 'too_long';
export type IdentityErrors = Record<IdentityField, IdentityError | null>;

export const IDENTITY_FIELDS: IdentityField[] = ['bvn', 'nin', 'fullName', 'dob', 'cacNumber'];

export function isValidIdentityNumber(digits: string): boolean {
  return /^\d+$/.test(digits) && digits.length === IDENTITY_NUMBER_LENGTH;
}

function isValidCacNumber(cacNumber: string): boolean {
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

function validateIdentityNumber(digits: string): IdentityError | null {
  if (digits === '') {
    return 'missing';
  }
  return isValidIdentityNumber(digits) ? null : 'wrong_length';
}

function validateDob(dob: string, now: number): IdentityError | null {
  if (dob === '') {
    return 'missing';
  }
  const age = computeAge(dob, now);
  if (age === null || dob > formatInLagos(now, 'yyyy-MM-dd')) {
    return 'invalid_date';
  }
  return age < MIN_AGE_YEARS ? 'under_age' : null;
}

function validateCacNumber(cacNumber: string | null): IdentityError | null {
  if (cacNumber === null || isValidCacNumber(cacNumber)) {
    return null;
  }
  return /^\d/.test(cacNumber) ? 'missing_prefix' : 'too_long';
}

export function validateIdentity(identity: Identity, now: number): IdentityErrors {
  return {
    bvn: validateIdentityNumber(identity.bvn),
    nin: validateIdentityNumber(identity.nin),
    fullName: identity.fullName.trim() === '' ? 'missing' : null,
    dob: validateDob(identity.dob, now),
    cacNumber: validateCacNumber(identity.cacNumber),
  };
}

export function listInvalidFields(errors: IdentityErrors): IdentityField[] {
  return IDENTITY_FIELDS.filter((field) => errors[field] !== null);
}

export function isIdentityComplete(identity: Identity, now: number): boolean {
  return listInvalidFields(validateIdentity(identity, now)).length === 0;
}

/** A phone number in national form also has 11 digits, so any two of the three get confused. */
export function findNumberCollision(
  { bvn, nin }: Pick<Identity, 'bvn' | 'nin'>,
  phone: string | null,
): 'bvn_nin' | 'bvn_phone' | 'nin_phone' | null {
  const nationalPhone = phone?.replace('+234', '0');
  if (bvn === nationalPhone) {
    return 'bvn_phone';
  }
  if (nin === nationalPhone) {
    return 'nin_phone';
  }
  return bvn === nin && isValidIdentityNumber(bvn) ? 'bvn_nin' : null;
}

/** "BN 3104472" */
export function formatCacNumber(cacNumber: string): string {
  return cacNumber.replace(/^(RC|BN)/, '$1 ');
}

/** "4 Nov 1991" for the dob "1991-11-04" */
export function formatDob(dob: string, pattern = 'd MMM yyyy'): string {
  return formatInLagos(`${dob}T00:00:00Z`, pattern);
}

/** "220 0000 1904" */
export function groupIdentityDigits(digits: string): string {
  return [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].join(' ').trim();
}

/** "••• •••• 1904" */
export function maskIdentityNumber(digits: string): string {
  return `••• •••• ${digits.slice(-4)}`;
}
