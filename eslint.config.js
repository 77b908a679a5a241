const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

/** React Native's TypeScript rules match .ts and .tsx only. */
function includeMtsFiles(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

function restrictGlobals(names, message) {
  return names.map(name => ({ name, message }));
}

function restrictProperties(object, properties, message) {
  return properties.map(property => ({ object, property, message }));
}

const MISSING_IN_HERMES = 'Not available in Hermes.';
const RESTRICTED_GLOBALS = [
  ...restrictGlobals(
    ['TextDecoder', 'structuredClone', 'crypto', 'window', 'document'],
    MISSING_IN_HERMES,
  ),
  ...restrictGlobals(
    ['URL', 'URLSearchParams'],
    "React Native's implementation does not validate; import the WHATWG one.",
  ),
  ...restrictGlobals(
    ['setTimeout', 'setInterval'],
    'JS timers stall in the background; use platform.clock.',
  ),
  ...restrictGlobals(['__DEV__'], 'src/ behaves identically in every build.'),
];
const RESTRICTED_PROPERTIES = [
  ...restrictProperties(
    undefined,
    ['toSorted', 'throwIfAborted'],
    MISSING_IN_HERMES,
  ),
  ...restrictProperties('Object', ['groupBy'], MISSING_IN_HERMES),
  ...restrictProperties('Map', ['groupBy'], MISSING_IN_HERMES),
  ...restrictProperties(
    'Intl',
    ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'],
    MISSING_IN_HERMES,
  ),
  ...restrictProperties('AbortSignal', ['any', 'timeout'], MISSING_IN_HERMES),
  ...restrictProperties('signal', ['reason'], MISSING_IN_HERMES),
  ...restrictProperties('Platform', ['OS', 'select'], 'src/ targets Android.'),
];

module.exports = [
  { ignores: ['out/', 'coverage/', 'android/'] },
  ...reactNativeConfig.map(includeMtsFiles),
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      // Prettier owns formatting.
      quotes: 'off',
    },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'react-native/no-color-literals': 'error',
    },
  },
];
