import { applyPreset } from './applyPreset';

const PRESETS = ['Face is not clear', 'Wrong category'];

it('fills an empty reason', () => {
  expect(applyPreset(' ', 'Wrong category', PRESETS)).toBe('Wrong category');
});

it('keeps typed text after the preset', () => {
  expect(applyPreset('She is a tailor', 'Wrong category', PRESETS)).toBe(
    'Wrong category. She is a tailor',
  );
});

it('replaces only the earlier preset', () => {
  expect(applyPreset('Face is not clear, sorry', 'Wrong category', PRESETS)).toBe(
    'Wrong category, sorry',
  );
});
