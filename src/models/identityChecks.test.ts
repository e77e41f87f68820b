import { buildPackageRecord } from '@dev/testing/builders';
import { combineIdentityChecks, findMatchingField, listCurrentChecks } from './identityChecks';

function buildCheck(kind, status = 'match') {
  return { kind, status, reasons: [], checkedAt: null };
}

const SERVER_COPY = buildPackageRecord({
  cacNumber: 'BN3104472',
  checks: [buildCheck('bvn'), buildCheck('nin'), buildCheck('cac')],
});

it.each([
  [{}, ['bvn', 'nin', 'cac']],
  [{ fullName: `${SERVER_COPY.fullName} ` }, ['bvn', 'nin', 'cac']],
  [{ bvn: '22000004822' }, ['nin', 'cac']],
  [{ nin: '70000007731' }, ['bvn', 'cac']],
  [{ fullName: 'Kingsley Obi' }, ['cac']],
  [{ dob: '1991-04-11' }, ['cac']],
  [{ cacNumber: null }, ['bvn', 'nin']],
])('after the edit %j, keeps the results of %j', (edit, expectedKinds) => {
  const checks = listCurrentChecks({ ...SERVER_COPY, ...edit }, SERVER_COPY);

  expect(checks.map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('shows an edited number as pending while its request is queued', () => {
  const identity = { ...SERVER_COPY, bvn: '22000004822' };

  const checks = listCurrentChecks(identity, SERVER_COPY, identity);

  expect(checks.map(({ status }) => status)).toEqual(['pending', 'match', 'match']);
});

it.each([
  [{ bvn: 'pending', nin: 'mismatch' }, 'mismatch'],
  [{ bvn: 'error', nin: 'pending' }, 'pending'],
  [{ bvn: 'match', nin: 'error' }, 'error'],
  [{ bvn: 'match', nin: 'match', cac: 'mismatch' }, 'match'],
  [{ bvn: 'match', cac: 'match' }, null],
])('combines %j as %p', (statuses, expectedStatus) => {
  const checks = Object.entries(statuses).map(([kind, status]) => buildCheck(kind, status));

  expect(combineIdentityChecks(checks)).toBe(expectedStatus);
});

it.each([
  ['nin', ['name_mismatch'], 'dob'],
  ['nin', ['dob_transposed'], 'fullName'],
  ['nin', ['partial_name_match', 'dob_mismatch'], null],
  ['cac', ['business_name_mismatch'], null],
])('reports the matching field of a %s check with %j as %p', (kind, reasons, expectedField) => {
  expect(findMatchingField({ ...buildCheck(kind, 'mismatch'), reasons })).toBe(expectedField);
});
