import { parseAppConfig } from './appConfig';

const VALUES = {
  apiUrl: 'https://api.example',
  marketplaceUrl: 'https://marketplace.example',
  appVersion: '1.0.0',
};
const HTTP_VALUES = { ...VALUES, apiUrl: 'http://127.0.0.1:8000' };

it('accepts plain HTTP in a development build', () => {
  expect(parseAppConfig(HTTP_VALUES, false)).toEqual(HTTP_VALUES);
});

it('refuses plain HTTP in a release build', () => {
  expect(() => parseAppConfig(HTTP_VALUES, true)).toThrow('apiUrl is "http://127.0.0.1:8000"');
});

it('names a missing value', () => {
  expect(() => parseAppConfig({ ...VALUES, marketplaceUrl: undefined }, true)).toThrow(
    'marketplaceUrl is ""',
  );
});
