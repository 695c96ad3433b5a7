import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { ANDROID_MAIN_DIRECTORY, readProjectFile, resolveProjectPath } from './projectFiles';

// React Native's Gradle plugin runs these two scripts.
const SCHEMA_SCRIPT = 'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_SCRIPT = 'node_modules/react-native/scripts/generate-specs-cli.js';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldout-codegen-'));
const schemaPath = path.join(outputDirectory, 'schema.json');

function runScript(...scriptArguments: string[]) {
  execFileSync(process.execPath, scriptArguments, { cwd: resolveProjectPath() });
}

beforeAll(() => {
  runScript(SCHEMA_SCRIPT, schemaPath, codegenConfig.jsSrcsDir);
  runScript(
    SPECS_SCRIPT,
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('generates the module for Android only', () => {
  const { modules } = JSON.parse(readProjectFile(schemaPath));

  expect(modules.NativeExternalFilesAndroid.excludedPlatforms).toEqual(['iOS']);
});

it('overrides each generated method in Kotlin with the same parameters', () => {
  const javaSpec = readProjectFile(`${outputDirectory}/java/app/foldout/specs/NativeExternalFilesAndroidSpec.java`);
  const kotlinModule = readProjectFile(
    `${ANDROID_MAIN_DIRECTORY}/java/app/foldout/externalfiles/ExternalFilesModule.kt`,
  );

  const expected = javaSpec
    .match(/(?<=abstract void )\w+\(.+\)/g)
    .map(signature => signature.replace(/(\w+) (\w+)/g, '$2: $1').replaceAll('double', 'Double'));

  expect(kotlinModule.match(/(?<=override fun )\w+\(.+\)/g)).toEqual(expected);
});
