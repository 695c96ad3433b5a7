import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { openSync } from 'fontkit';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  findAttributeValues,
  IMPORTED_EXTENSIONS,
  readProjectFile,
  readXmlFile,
  resolveProjectPath,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Foldout/Images.xcassets';

const infoPlist = plist.parse(readProjectFile('ios/Foldout/Info.plist'));
const project = xcode.project(resolveProjectPath('ios/Foldout.xcodeproj/project.pbxproj')).parseSync();
const objectsByType = project.hash.project.objects;

/** The parser stores each comment as a string beside its object. */
const listObjects = (type: string) => Object.values(objectsByType[type]).filter(value => typeof value === 'object');

describe('Xcode project', () => {
  it('defines every object id that it references', () => {
    const definedIds = Object.values(objectsByType).flatMap(Object.keys);

    expect(definedIds).toEqual(expect.arrayContaining(JSON.stringify(objectsByType).match(/\b[0-9A-F]{24}\b/g)));
  });

  it('references only files that exist or that CocoaPods generates', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter(({ sourceTree }) => sourceTree !== 'BUILT_PRODUCTS_DIR')
      .map(reference => reference.path.replaceAll('"', ''))
      .filter(filePath => !existsSync(resolveProjectPath('ios', filePath)));

    expect(missingPaths.map(filePath => path.basename(filePath))).toEqual([
      'Pods-Foldout.debug.xcconfig',
      'Pods-Foldout.release.xcconfig',
    ]);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = readdirSync(resolveProjectPath('ios/Foldout')).filter(name => name.endsWith('.swift'));
    const [{ files }] = listObjects('PBXSourcesBuildPhase');

    expect(files.map(file => file.comment).sort()).toEqual(swiftFileNames.map(name => `${name} in Sources`));
  });

  it.each(['assets', 'BootSplash.storyboard', 'Images.xcassets', 'PrivacyInfo.xcprivacy'])('copies %s', name => {
    const [{ files }] = listObjects('PBXResourcesBuildPhase');

    expect(files.map(file => file.comment)).toContain(`${name} in Resources`);
  });

  it.each(['Debug', 'Release'])('identifies the app in the %s configuration', configurationName => {
    const { buildSettings } = listObjects('XCBuildConfiguration').find(
      configuration => configuration.name === configurationName && configuration.buildSettings.PRODUCT_NAME,
    );

    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.foldout',
      MARKETING_VERSION: version,
      IPHONEOS_DEPLOYMENT_TARGET: '16.4',
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile('ios/Foldout/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  });

  it('reads a key that build-config.json has', () => {
    const [, key] = readProjectFile('ios/register-redirect-scheme.sh').match(/plutil -extract (\w+)/);

    expect(JSON.parse(readProjectFile('build-config.json'))).toHaveProperty(key);
  });
});

describe('Info.plist', () => {
  it.each(IMPORTED_EXTENSIONS)('opens the type that it declares for .%s', extension => {
    const { UTTypeIdentifier } = infoPlist.UTImportedTypeDeclarations.find(declaration =>
      declaration.UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );

    expect(infoPlist.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes)).toContain(UTTypeIdentifier);
  });

  it('asks for copies of incoming files, because the app deletes them after import', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('describes camera and photo access, and nothing else', () => {
    expect(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('camera')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('photos')],
    ]);
  });

  it('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it.each(['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Inter-Bold'])('registers the font %s', fontFamily => {
    const fontPath = infoPlist.UIAppFonts.find(appFont => appFont === `assets/fonts/${fontFamily}.ttf`);

    expect(openSync(resolveProjectPath(fontPath)).postscriptName).toBe(fontFamily);
  });
});

it('declares the required-reason APIs in the privacy manifest', () => {
  const { NSPrivacyAccessedAPITypes } = plist.parse(readProjectFile('ios/Foldout/PrivacyInfo.xcprivacy'));

  expect(NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType).sort()).toEqual(
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(name => `NSPrivacyAccessedAPICategory${name}`),
  );
});

it('has the image and the color that the launch screen names', () => {
  const storyboard = readXmlFile(`ios/Foldout/${infoPlist.UILaunchStoryboardName}.storyboard`);
  const [imageName] = findAttributeValues(storyboard, 'imageView', 'image');
  const [colorName] = findAttributeValues(storyboard, 'color', 'name');

  expect(readdirSync(resolveProjectPath(ASSET_CATALOG))).toEqual(
    expect.arrayContaining([`${imageName}.imageset`, `${colorName}.colorset`]),
  );
});

it.each(['AppIcon.appiconset', 'BootSplashLogo.imageset'])('has exactly the files that %s lists', setName => {
  const { images } = JSON.parse(readProjectFile(`${ASSET_CATALOG}/${setName}/Contents.json`));
  const expected = ['Contents.json', ...images.map(image => image.filename)];

  expect(readdirSync(resolveProjectPath(ASSET_CATALOG, setName)).sort()).toEqual(expected.sort());
});
