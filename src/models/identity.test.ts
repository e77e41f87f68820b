import { buildPackageFields } from '@dev/testing/builders';
import { findNumberCollision, validateIdentity } from './identity';

const NOW = Date.parse('2027-01-15T09:00:00Z');

it.each([
  ['bvn', '', 'missing'],
  ['bvn', '2200000482', 'wrong_length'],
  ['nin', '700000077301', 'wrong_length'],
  ['nin', '00000000001', null],
  ['fullName', '  ', 'missing'],
  ['dob', '0411', 'invalid_date'],
  ['dob', '1991-02-29', 'invalid_date'],
  ['dob', '1992-02-29', null],
  ['dob', '2031-01-01', 'invalid_date'],
  ['dob', '2010-01-01', 'under_age'],
  ['cacNumber', null, null],
  ['cacNumber', '123456', 'missing_prefix'],
  ['cacNumber', 'RC123456789', 'too_long'],
  ['cacNumber', 'BN12345678', null],
])('validates %s=%p as %p', (field, value, expectedError) => {
  const errors = validateIdentity(buildPackageFields({ [field]: value }), NOW);

  expect(errors[field]).toBe(expectedError);
});

it.each([
  ['22000004821', '22000004821', 'bvn_nin'],
  ['08030000142', '70000007730', 'bvn_phone'],
  ['22000004821', '08030000142', 'nin_phone'],
  ['22000004821', '70000007730', null],
  ['', '', null],
])('reports the collision of bvn=%p and nin=%p as %p', (bvn, nin, expectedCollision) => {
  expect(findNumberCollision({ bvn, nin }, '+2348030000142')).toBe(expectedCollision);
});
