import { formatDobInput, parseCacInput, parseDobInput } from './identityInput';

it.each([
  ['04111991', '1991-11-04'],
  ['04 / 11 / 1991', '1991-11-04'],
  ['4/3/1991', '1991-03-04'],
  ['04 / 11 / 199', '0411199'],
])('stores the typed date %p as %p', (text, expectedDob) => {
  expect(parseDobInput(text)).toBe(expectedDob);
});

it.each([
  ['04', '04'],
  ['041', '04 / 1'],
  ['1991-11-04', '04 / 11 / 1991'],
])('shows the stored date %p as %p', (dob, expectedText) => {
  expect(formatDobInput(dob)).toBe(expectedText);
});

it.each([
  ['rc 123456', 'RC'],
  ['RC-123456', 'RC'],
  ['R.C. No. 123456', 'RC'],
  ['BN/123456', 'BN'],
  ['123456', null],
])('reads the CAC number %p with the prefix %p', (text, prefix) => {
  expect(parseCacInput(text)).toEqual({ prefix, digits: '123456' });
});
