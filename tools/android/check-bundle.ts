// Builds the release bundle as Gradle does, compiles it with hermesc, and checks its sources.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/index.android.hbc`;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function buildBundle(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
      `--assets-dest=${OUTPUT_DIRECTORY}/res`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function compileBytecode(): void {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      BYTECODE_PATH,
      BUNDLE_PATH,
    ],
    { stdio: 'inherit' },
  );
}

/** Paths relative to the repository root. */
function listBundledSources(): string[] {
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(SOURCE_MAP_PATH, 'utf8'),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
}

buildBundle();
compileBytecode();
const sources = listBundledSources();
if (!sources.includes('index.js')) {
  console.error(
    `${SOURCE_MAP_PATH} does not list index.js relative to the repository root.`,
  );
  process.exit(1);
}
const devSources = sources.filter(source =>
  source.startsWith(`dev${path.sep}`),
);
if (devSources.length > 0) {
  console.error(`The release bundle contains ${devSources.join(', ')}.`);
  process.exit(1);
}
console.log(
  `The release bundle has ${sources.length} modules, none from dev/, in ${
    statSync(BYTECODE_PATH).size
  } bytes of bytecode.`,
);
