import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runNodeScript } from './runNodeScript';

/** Maps a path, relative to the directory that was read, to the file's text. */
export type SourceFiles = Record<string, string>;

export interface AndroidProject {
  manifest: string;
  /** The text of index.js. */
  entryPoint: string;
  kotlinFiles: SourceFiles;
  resourceFiles: SourceFiles;
  /** The Java classes that codegen emits for src/platform/specs. */
  specFiles: SourceFiles;
  /** The TypeScript adapters, which name permissions and resources too. */
  adapterFiles: SourceFiles;
}

const MAIN_DIRECTORY = 'android/app/src/main';

function readFiles(directory: string, pathPattern: RegExp): SourceFiles {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map(filePath => filePath.replaceAll(path.sep, '/'))
      .filter(filePath => pathPattern.test(filePath))
      .map(filePath => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]),
  );
}

/** Runs the two codegen steps that React Native's Gradle plugin runs. */
function generateSpecFiles(): SourceFiles {
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cuewire-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runNodeScript('node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
      '--platform=android',
      schemaPath,
      codegenConfig.jsSrcsDir,
    ]);
    runNodeScript('node_modules/react-native/scripts/generate-specs-cli.js', [
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return readFiles(outputDirectory, /\.java$/);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The working directory must be the repository's root. */
export function readAndroidProject(): AndroidProject {
  return {
    manifest: readFileSync(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'utf8'),
    entryPoint: readFileSync('index.js', 'utf8'),
    kotlinFiles: readFiles(`${MAIN_DIRECTORY}/java`, /\.kt$/),
    resourceFiles: readFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/),
    specFiles: generateSpecFiles(),
    adapterFiles: readFiles('src/platform/android', /^\w+\.ts$/),
  };
}
