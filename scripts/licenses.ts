// Collects the license texts that Settings shows. It reads the output of `npm run bundle` to learn which indirect
// dependencies ship.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { dependencies } from '../package.json';
import { LICENSES_ASSET_PATH, type LicenseNotice } from '../src/store/settings/licenses';

const SOURCE_MAP_PATHS = ['out/bundle/ios/index.map', 'out/bundle/android/index.map'];
const FONT_LICENSE_DIRECTORY = 'assets/fonts/licenses';
/** The rasterizer ships these parts of pdf.js, which have licenses of their own. */
const PDFJS_ASSET_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Joins hard-wrapped lines, so that the text wraps to the screen. */
function readParagraphs(path: string): string[] {
  const paragraphs = readFileSync(path, 'utf8').split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).filter(Boolean);
}

function listLicensePaths(directory: string): string[] {
  const fileNames = readdirSync(directory).filter(fileName => LICENSE_FILE_PATTERN.test(fileName));
  return fileNames.map(fileName => join(directory, fileName));
}

function listPackageDirectories(): string[] {
  const sourcePaths = SOURCE_MAP_PATHS.flatMap((path): string[] => JSON.parse(readFileSync(path, 'utf8')).sources);
  const bundledDirectories = sourcePaths.flatMap(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []);
  return [...new Set(bundledDirectories), ...Object.keys(dependencies).map(name => `node_modules/${name}`)];
}

function readPackageNotice(directory: string): LicenseNotice {
  const { name, license, author } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const subdirectories = name === 'pdfjs-dist' ? ['', ...PDFJS_ASSET_DIRECTORIES] : [''];
  const paths = subdirectories.flatMap(subdirectory => listLicensePaths(join(directory, subdirectory)));
  const declaration = `Published by ${author?.name ?? author ?? 'its authors'} under the ${license} license.`;
  return { name, license, text: paths.flatMap(readParagraphs).join('\n') || declaration };
}

function readFontNotice(fileName: string): LicenseNotice {
  const text = readParagraphs(join(FONT_LICENSE_DIRECTORY, fileName)).join('\n');
  return { name: `${basename(fileName, '.txt')} fonts`, text };
}

const packageNoticesByName = new Map(
  listPackageDirectories()
    .map(readPackageNotice)
    .map(notice => [notice.name, notice]),
);
const notices = [
  ...[...packageNoticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
  ...readdirSync(FONT_LICENSE_DIRECTORY).map(readFontNotice),
];
const outputPath = join('assets', LICENSES_ASSET_PATH);
mkdirSync(dirname(outputPath), { recursive: true });
writeFileSync(outputPath, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`${outputPath}: ${notices.length} notices`);
