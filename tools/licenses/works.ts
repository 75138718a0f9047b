import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A third-party work that ships in the app. */
export interface Work {
  name: string;
  license: string;
  /** The file that holds `text`, for a work that is not an npm package. */
  noticePath?: string;
  text: string;
}

interface LockedPackage {
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

const ASSETS = [
  {
    name: 'Dictionaries',
    license: 'CC BY-SA 4.0 and others',
    noticePath: 'assets/dictionaries/NOTICE.md',
  },
  {
    name: 'Spelling lists',
    license: 'MPL, LGPL, BSD and others',
    noticePath: 'assets/dictionaries/NOTICE-hunspell.txt',
  },
  {
    name: 'Word forms',
    license: 'ODbL, CC BY-SA, MIT and others',
    noticePath: 'assets/dictionaries/NOTICE-word-forms.md',
  },
  {
    name: 'Emoji data',
    license: 'MIT and Unicode-3.0',
    noticePath: 'src/emoji/generated/NOTICE.md',
  },
  { name: 'Inter', license: 'OFL-1.1', noticePath: 'assets/fonts/LICENSE.txt' },
];

/** What Gradle and the NDK link into the app, grouped by licence. */
const ANDROID_LIBRARIES = [
  {
    name: 'AndroidX, Kotlin, OkHttp and others',
    license: 'Apache-2.0',
    noticePath: 'android/licenses/apache-2.0.txt',
  },
  {
    name: 'Hermes, Fresco and others',
    license: 'MIT',
    noticePath: 'android/licenses/mit.txt',
  },
  {
    name: 'glog, Protocol Buffers and others',
    license: 'BSD-3-Clause',
    noticePath: 'android/licenses/bsd-3-clause.txt',
  },
  {
    name: 'Boost',
    license: 'BSL-1.0',
    noticePath: 'android/licenses/bsl-1.0.txt',
  },
];

function readNotice(work: Required<Omit<Work, 'text'>>): Work {
  return { ...work, text: readFileSync(work.noticePath, 'utf8') };
}

export function listAssets(): Work[] {
  return ASSETS.map(readNotice);
}

export function listAndroidLibraries(): Work[] {
  return ANDROID_LIBRARIES.map(readNotice);
}

function readPackage(
  directory: string,
  { license = 'See the package' }: LockedPackage,
): Work {
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  return {
    name: directory.split('node_modules/').at(-1)!,
    license,
    text: texts.join('\n\n') || `Licence: ${license}`,
  };
}

/** The production packages of the lock file, by name. Optional ones vary by machine and do not ship. */
export function listPackages(): Work[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const works = Object.entries(lockedPackages)
    .filter(
      ([directory, { dev, optional, devOptional }]) =>
        directory !== '' && !dev && !optional && !devOptional,
    )
    .map(([directory, lockedPackage]) => readPackage(directory, lockedPackage));
  const worksByName = new Map(works.map(work => [work.name, work]));
  return [...worksByName.values()].sort((left, right) =>
    left.name < right.name ? -1 : 1,
  );
}
