// Runs React Native's codegen as Gradle does, and compares each Kotlin module with its spec.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { findOverrideErrors } from './spec-overrides';

const OUTPUT_DIRECTORY = 'build/codegen';
const MODULE_DIRECTORY = 'android/app/src/main/java/com/keyglot/modules';

const readText = (path: string) => readFileSync(path, 'utf8');

/** Returns the directory of the generated Java classes. */
function generateSpecs(): string {
  const { name, type, jsSrcsDir, android } = JSON.parse(
    readText('package.json'),
  ).codegenConfig;
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schemaPath,
    jsSrcsDir,
  ]);
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${name}`,
    `--libraryType=${type}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  return `${OUTPUT_DIRECTORY}/java/${android.javaPackageName.replaceAll(
    '.',
    '/',
  )}`;
}

/** `NativeEditorSpec.java` is implemented by `EditorModule.kt`. */
function checkModule(specDirectory: string, specFileName: string): string[] {
  const specName = specFileName.replace('.java', '');
  const moduleName = specName.replace(/^Native(\w+)Spec$/, '$1Module');
  const errors = findOverrideErrors(
    readText(`${specDirectory}/${specFileName}`),
    readText(`${MODULE_DIRECTORY}/${moduleName}.kt`),
  );
  const registration = new RegExp(
    `${specName}\\.NAME to .*\\b${moduleName}\\(`,
  );
  if (!registration.test(readText(`${MODULE_DIRECTORY}/KeyglotPackage.kt`))) {
    errors.push('not registered in KeyglotPackage.kt');
  }
  return errors.map(error => `${moduleName}.kt: ${error}`);
}

const specDirectory = generateSpecs();
const specFileNames = readdirSync(specDirectory);
const errors = specFileNames.flatMap(fileName =>
  checkModule(specDirectory, fileName),
);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log(`${specFileNames.length} Kotlin modules match their specs.`);
