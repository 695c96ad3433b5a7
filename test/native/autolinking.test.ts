import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { ANDROID_MAIN_DIRECTORY, findElements, readXmlFile, resolveProjectPath } from './projectFiles';

const cliConfig = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], { cwd: resolveProjectPath() }),
);
const linkedLibraries = Object.values(cliConfig.dependencies);

it('finds both projects', () => {
  expect(cliConfig.project).toMatchObject({
    android: { applicationId: 'app.foldout', packageName: 'app.foldout', mainActivity: '.MainActivity' },
    ios: { sourceDir: resolveProjectPath('ios') },
  });
});

it.each(['android', 'ios'])('links every dependency with native code on %s', platform => {
  const expected = Object.keys(dependencies).filter(name =>
    existsSync(resolveProjectPath('node_modules', name, 'android')),
  );

  expect(linkedLibraries.filter(library => library.platforms[platform]).map(library => library.name)).toEqual(expected);
});

it('requests only network and vibration permissions on Android, libraries included', () => {
  const permissionElements = linkedLibraries
    .map(library => `${library.platforms.android.sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`)
    .flatMap(manifestPath => findElements(readXmlFile(manifestPath), 'uses-permission'));

  const permissions = new Set();
  for (const element of permissionElements) {
    const name = element.getAttribute('android:name').replace('android.permission.', '');
    if (element.getAttribute('tools:node') === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect(permissions).toEqual(new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']));
});
