import { checkModulePaths } from './releaseBundle';

it.each(['/dev/fakes/fakeBackend.ts', '/node_modules/react-native-web/dist/index.js'])(
  'refuses a bundle that contains %s',
  (modulePath) => {
    expect(() => checkModulePaths(['/index.js', modulePath])).toThrow(modulePath);
  },
);

it("accepts a library's own dev directory", () => {
  expect(() => checkModulePaths(['/index.js', '/node_modules/library/dev/a.js'])).not.toThrow();
});

it('refuses paths in a form that would hide development modules', () => {
  expect(() => checkModulePaths(['index.js', 'dev/fakes/fakeBackend.ts'])).toThrow('project root');
});
