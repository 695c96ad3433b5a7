import { readdirSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  ANDROID_MAIN_DIRECTORY,
  findAttributeValues,
  findElements,
  IMPORTED_EXTENSIONS,
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './projectFiles';

const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

const manifest = readXmlFile(MANIFEST_PATH);
const buildScript = readProjectFile('android/app/build.gradle');
const resourcePaths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), { recursive: true })
  .filter(entry => path.extname(entry) !== '')
  .map(entry => path.join(RESOURCE_DIRECTORY, entry));

function findMimeTypes(action: string) {
  const intentFilter = findElements(manifest, 'intent-filter').find(filter =>
    findAttributeValues(filter, 'action', 'android:name').includes(`android.intent.action.${action}`),
  );
  return findAttributeValues(intentFilter, 'data', 'android:mimeType');
}

function listDefinedResources(resourcePath: string) {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(resourcePath).name}`];
  return findElements(readXmlFile(resourcePath), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName = "${version}"`);
});

it('starts the component that index.js registers', () => {
  const mainActivity = readProjectFile(`${ANDROID_MAIN_DIRECTORY}/java/app/foldout/MainActivity.kt`);

  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('defines every resource that it references', () => {
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(resourcePath => resourcePath.endsWith('.xml'))];
  // AppCompat defines the resources whose names start with abc_.
  const references = xmlPaths.flatMap(xmlPath => readProjectFile(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? []);

  expect(resourcePaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
});

it('opens Visio files, PDFs and untyped attachments', () => {
  const expected = [
    'application/vnd.visio',
    'application/vnd.ms-visio.drawing',
    'application/pdf',
    'application/octet-stream',
  ];

  expect(findMimeTypes('VIEW')).toEqual(expect.arrayContaining(expected));
});

it.each(['SEND', 'SEND_MULTIPLE'])('accepts the same types for %s as for VIEW', action => {
  expect(findMimeTypes(action)).toEqual(findMimeTypes('VIEW'));
});

it.each(IMPORTED_EXTENSIONS)('opens a .%s file of any type', extension => {
  expect(findAttributeValues(manifest, 'data', 'android:pathSuffix')).toContain(`.${extension}`);
});

it.each(['backup_rules', 'data_extraction_rules'])('includes only the database and app storage in %s', fileName => {
  const includedPaths = findElements(readXmlFile(`${RESOURCE_DIRECTORY}/xml/${fileName}.xml`), 'include').map(
    rule => `${rule.getAttribute('domain')}:${rule.getAttribute('path')}`,
  );

  expect(new Set(includedPaths)).toEqual(new Set(['database:.', 'file:storage']));
});

it('reads a key that build-config.json has', () => {
  const [, key] = buildScript.match(/parse\(buildConfigFile\)\.(\w+)/);

  expect(JSON.parse(readProjectFile('build-config.json'))).toHaveProperty(key);
});
