// A layer may import its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['store'],
  ['services'],
  ['engine'],
  ['workflow'],
  ['nodes'],
  ['api'],
  ['storage'],
  ['i18n'],
];
const INDEPENDENT_LAYERS = ['model', 'platform'];
const TEST_FILES = '(__tests__|^dev/testing)/';

function createPathPattern(directories) {
  return `^src/(${directories.join('|')})/`;
}

function forbidImports(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { pathNot: TEST_FILES, ...from },
    to,
  };
}

const directionRules = LAYERS.slice(1).map((directories, index) =>
  forbidImports(
    `${directories[0]}-imports-downward`,
    { path: createPathPattern(directories) },
    { path: createPathPattern(LAYERS.slice(0, index + 1).flat()) },
  ),
);
const headlessDirectories = [
  ...LAYERS.slice(LAYERS.findIndex(([name]) => name === 'services')).flat(),
  'model',
];

module.exports = {
  forbidden: [
    ...directionRules,
    forbidImports(
      'base-layers-are-independent',
      { path: createPathPattern(INDEPENDENT_LAYERS) },
      { path: '^src/', pathNot: '^src/$1/' },
    ),
    forbidImports(
      'headless-layers-import-no-react',
      { path: createPathPattern(headlessDirectories) },
      { path: '^node_modules/(react|react-native|react-i18next)/' },
    ),
    forbidImports(
      'only-the-entry-point-imports-android',
      { pathNot: `^index\\.js$|^src/platform/android/|${TEST_FILES}` },
      { path: '^src/platform/(android|specs)/' },
    ),
    forbidImports(
      'only-tests-import-dev',
      { path: '^(src/|index\\.js$)' },
      { path: '^dev/' },
    ),
    forbidImports('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
