import type { Schemas } from './apiTypes';
import type { Identity } from './identity';
import type { PackageRecord } from './package';

export type CheckResult = Schemas['CheckResult'];
export type CheckKind = Schemas['CheckKind'];

const CHECK_KINDS: CheckKind[] = ['bvn', 'nin', 'cac'];

const COMPARED_FIELDS: Record<CheckKind, (keyof Identity)[]> = {
  bvn: ['bvn', 'fullName', 'dob'],
  nin: ['nin', 'fullName', 'dob'],
  cac: ['cacNumber'],
};

const NAME_REASONS: Schemas['CheckReason'][] = [
  'name_mismatch',
  'partial_name_match',
  'business_name_mismatch',
];

function hasEqualInputs(kind: CheckKind, first: Identity, second: Identity | null): boolean {
  // The server trims the name that it stores.
  return COMPARED_FIELDS[kind].every(
    (field) => first[field] !== null && first[field].trim() === second?.[field]?.trim(),
  );
}

/**
 * Lists the results that apply to identity as it is now. A result for other values is left out.
 * queuedIdentity holds the values of a request that has not reached the server; they are pending.
 */
export function listCurrentChecks(
  identity: Identity,
  serverCopy: PackageRecord | null,
  queuedIdentity: Identity | null = null,
): CheckResult[] {
  return CHECK_KINDS.flatMap((kind): CheckResult[] => {
    const result = serverCopy?.checks.find((check) => check.kind === kind);
    if (result && hasEqualInputs(kind, identity, serverCopy)) {
      return [result];
    }
    return hasEqualInputs(kind, identity, queuedIdentity)
      ? [{ kind, status: 'pending', reasons: [], checkedAt: null }]
      : [];
  });
}

/** Combines BVN and NIN as the server does. Returns null while a match is only partly known. */
export function combineIdentityChecks(checks: CheckResult[]): CheckResult['status'] | null {
  const statuses = checks.filter(({ kind }) => kind !== 'cac').map(({ status }) => status);
  const problem = (['mismatch', 'pending', 'error'] as const).find((status) =>
    statuses.includes(status),
  );
  return problem ?? (statuses.length === 2 ? 'match' : null);
}

export function hasNameMismatch(reasons: Schemas['CheckReason'][]): boolean {
  return reasons.some((reason) => NAME_REASONS.includes(reason));
}

/** Returns the field that agrees with the record when only the other one differs. */
export function findMatchingField({ kind, reasons }: CheckResult): 'fullName' | 'dob' | null {
  const isNameDifferent = hasNameMismatch(reasons);
  const isDobDifferent = reasons.includes('dob_mismatch') || reasons.includes('dob_transposed');
  if (kind === 'cac' || isNameDifferent === isDobDifferent) {
    return null;
  }
  return isNameDifferent ? 'dob' : 'fullName';
}
