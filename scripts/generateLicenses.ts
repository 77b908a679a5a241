// Writes the notices of the Licenses screen. Run `npm run bundle:android` first:
// its source map names the indirect dependencies that ship in the app.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_MAP_PATH = 'out/android/index.android.bundle.map';
const OUTPUT_PATH = 'src/screens/settings/licenses.json';
const FONT_DIRECTORY = 'assets/fonts';
const FONT_NAMES = ['Inter', 'JetBrains Mono', 'Space Grotesk'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const APACHE_LICENSE_PATH = 'scripts/Apache-2.0.txt';
/** What Gradle adds through React Native and the native packages. */
const ANDROID_LIBRARIES_BY_LICENSE = {
  'Apache-2.0': [
    'AndroidX',
    'Apache Commons Lang',
    'EventBus',
    'fbjni',
    'Folly',
    'Guava',
    'javax.inject',
    'JSpecify',
    'JSR 305 annotations',
    'Kotlin',
    'kotlinx.coroutines',
    'Material Components for Android',
    'OkHttp',
    'Okio',
    'SoLoader',
  ],
  MIT: [
    'Bouncy Castle',
    'fast_float',
    'fmt',
    'Fresco',
    'Hermes',
    'Infer annotations',
    'Yoga',
  ],
  'BSD-3-Clause': ['Bolts', 'double-conversion', 'glog'],
  'BSL-1.0': ['Boost'],
  'Apache-2.0 WITH LLVM-exception': ['libc++'],
};

interface Notice {
  name: string;
  license: string;
  /** `null` when the package publishes no license file. */
  text: string | null;
}

/** Parts of Fresco and OkHttp whose licenses require a particular statement. */
const EMBEDDED_LIBRARY_NOTICES: Notice[] = [
  {
    name: 'libjpeg-turbo',
    license: 'IJG',
    text: 'This software is based in part on the work of the Independent JPEG Group.',
  },
  {
    name: 'Public Suffix List',
    license: 'MPL-2.0',
    text: 'The source of this list is at https://publicsuffix.org/list/, and its license at https://mozilla.org/MPL/2.0/.',
  },
];

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function listPackageDirectories(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...(sources as string[]).flatMap(
      path =>
        PACKAGE_DIRECTORY_PATTERN.exec(path.replaceAll('\\', '/'))?.[0] ?? [],
    ),
  ];
}

function readPackageNotice(directory: string): Notice {
  const { name, license } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[sc]e/i.test(entry),
  );
  return {
    name,
    license,
    text: fileName ? readLicenseText(join(directory, fileName)) : null,
  };
}

function readFontNotice(name: string): Notice {
  const fileName = `${name.replaceAll(' ', '')}-OFL.txt`;
  return {
    name,
    license: 'OFL-1.1',
    text: readLicenseText(join(FONT_DIRECTORY, fileName)),
  };
}

function listAndroidNotices(): Notice[] {
  return Object.entries(ANDROID_LIBRARIES_BY_LICENSE).flatMap(
    ([license, names]) => {
      const text =
        license === 'Apache-2.0' ? readLicenseText(APACHE_LICENSE_PATH) : null;
      return names.map(name => ({ name, license, text }));
    },
  );
}

const noticesByName = new Map(
  [
    ...[...new Set(listPackageDirectories())].map(readPackageNotice),
    ...FONT_NAMES.map(readFontNotice),
    ...listAndroidNotices(),
    ...EMBEDDED_LIBRARY_NOTICES,
  ].map(notice => [notice.name, notice]),
);
const notices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ notices }, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${notices.length} notices`);
