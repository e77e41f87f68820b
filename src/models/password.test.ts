import { validatePasswordChange } from './password';

function buildValues(newPassword, overrides = {}) {
  return { currentPassword: 'c'.repeat(10), newPassword, confirmation: newPassword, ...overrides };
}

it.each([
  ['accepts 10 characters', buildValues('n'.repeat(10)), {}],
  ['refuses 9 characters', buildValues('n'.repeat(9)), { newPassword: 'tooShort' }],
  ['counts an emoji as one character', buildValues('🔑'.repeat(5)), { newPassword: 'tooShort' }],
  ['refuses the current password', buildValues('c'.repeat(10)), { newPassword: 'unchanged' }],
  [
    'refuses a different confirmation',
    buildValues('n'.repeat(10), { confirmation: 'other' }),
    { confirmation: 'mismatch' },
  ],
  [
    'requires the current password',
    buildValues('n'.repeat(10), { currentPassword: '' }),
    { currentPassword: 'required' },
  ],
])('%s', (_name, values, expectedErrors) => {
  expect(validatePasswordChange(values)).toEqual(expectedErrors);
});
