// Builds the release bundle and its Hermes bytecode, as Gradle does, without the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { findDevSources } from './android/findDevSources';
import { runNodeScript } from './android/runNodeScript';

const OUTPUT_DIRECTORY = 'out/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/res`,
  ]);
}

function assertNoDevSources(): void {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  const devSources = findDevSources(sources, process.cwd());
  if (devSources.length > 0) {
    throw new Error(
      `The bundle contains files from dev/:\n${devSources.join('\n')}`,
    );
  }
}

function compileBytecode(): void {
  const compilerPath =
    COMPILER_PATHS[process.platform] ?? 'linux64-bin/hermesc';
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compilerPath}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      BYTECODE_PATH,
      BUNDLE_PATH,
    ],
    { stdio: 'inherit' },
  );
}

buildBundle();
assertNoDevSources();
compileBytecode();
const megabyteCount = statSync(BYTECODE_PATH).size / 1e6;
console.log(`${BYTECODE_PATH}: ${megabyteCount.toFixed(2)} MB`);
