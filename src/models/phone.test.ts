import { isValidPhone, suggestPhoneCorrection } from './phone';

it.each([
  '+2348030000142',
  '+234 803 000 0142',
  '+234-803-000-0142',
  '\u202a+234 803\u2011000\u20110142\u202c',
])('accepts %j', (input) => {
  expect(isValidPhone(input)).toBe(true);
});

it.each(['08030000142', '+234803000014', '+23480300001422', '+2340000000000', '+447700900123'])(
  'rejects %j',
  (input) => {
    expect(isValidPhone(input)).toBe(false);
  },
);

it.each(['0803 000 0142', '8030000142', '2348030000142', '+234 0803 000 0142'])(
  'suggests the +234 form of %j',
  (input) => {
    expect(suggestPhoneCorrection(input)).toBe('+234 803 000 0142');
  },
);

it.each(['', '0803', '+234 803 000 0142'])('suggests nothing for %j', (input) => {
  expect(suggestPhoneCorrection(input)).toBeNull();
});
