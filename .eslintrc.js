// A layer imports only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['sync'],
  ['db', 'api'],
  ['store', 'device'],
  ['models'],
  ['config', 'i18n', 'theme', 'utils'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo',
  'expo-*',
  'react-native-background-fetch',
  'react-native-calendar-events',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-signature-canvas',
  'react-native-vision-camera',
];

// Jest or the browser preview defines these globals, and Hermes does not.
const NON_HERMES_GLOBALS = [
  '__dirname',
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'sessionStorage',
  'window',
];

const NON_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

function restrictImports(files, layerIndex, otherPatterns) {
  const higherLayers = LAYERS.slice(0, layerIndex)
    .flat()
    .map((layer) => `@${layer}/*`);
  const group = [
    ...higherLayers,
    '@dev/*',
    '../../*',
    'node:*',
    'react-dom',
    'react-native-web',
    ...otherPatterns,
  ];
  const paths = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    message: 'Import the single module; Metro bundles all of a barrel file.',
  }));
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [{ group }] }] },
  };
}

const layerOverrides = LAYERS.flatMap((layers, layerIndex) =>
  layers.map((layer) =>
    restrictImports(`src/${layer}/**`, layerIndex, [
      ...NATIVE_ONLY_LIBRARIES,
      '@device/native/*',
      ...(layer === 'screens' ? ['!@navigation/routes'] : []),
    ]),
  ),
);
const deviceLayerIndex = LAYERS.findIndex((layers) => layers.includes('device'));

const NON_HERMES_MESSAGE = 'The app runs on Hermes, where it is not available.';
const hermesOverride = {
  files: 'src/**',
  excludedFiles: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...NON_HERMES_GLOBALS.map((name) => ({ name, message: NON_HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
      'error',
      ...NON_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: NON_HERMES_MESSAGE })),
    ],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  ignorePatterns: ['android', 'ios', 'build', 'server', 'apiSchema.d.ts'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'react/react-in-jsx-scope': 'off',
    'simple-import-sort/imports': [
      'error',
      {
        groups: [
          ['^\\u0000'],
          ['^node:', '^@?\\w'],
          [`^@(${LAYERS.flat().join('|')}|assets|dev)/`, '^\\.'],
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: [...TEST_FILES, '*.spec.ts'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    { files: ['jest.setup.js'], env: { jest: true } },
    hermesOverride,
    ...layerOverrides,
    restrictImports('src/device/native/**', deviceLayerIndex, []),
  ],
};
