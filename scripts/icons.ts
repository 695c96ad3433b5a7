// Renders the app icons and the launch screen logos of both native projects from assets/icon.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  ADAPTIVE_ICON_SIZE_DP,
  LAUNCH_LOGO_SIZE_DP,
  buildAdaptiveForegroundSvg,
  buildLaunchLogoSvg,
  buildMonochromeSvg,
  buildSquareIconSvg,
  ICON_SVG,
} from './icons/iconVariants';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON_SIZE_DP = 48;

const IOS_ASSET_CATALOG = 'ios/Foldout/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZE_PX = 1024;

// The text has the onSurface color of each theme.
const LIGHT_LOGO_SVG = buildLaunchLogoSvg('#121D22');
const DARK_LOGO_SVG = buildLaunchLogoSvg('#EAF0F2');

async function writePng(svg: string, sizePx: number, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  const images = [
    { type: 'mipmap', name: 'ic_launcher', sizeDp: ANDROID_LEGACY_ICON_SIZE_DP, svg: ICON_SVG },
    {
      type: 'mipmap',
      name: 'ic_launcher_foreground',
      sizeDp: ADAPTIVE_ICON_SIZE_DP,
      svg: buildAdaptiveForegroundSvg(),
    },
    { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: ADAPTIVE_ICON_SIZE_DP, svg: buildMonochromeSvg() },
    { type: 'drawable', name: 'bootsplash_logo', sizeDp: LAUNCH_LOGO_SIZE_DP, svg: LIGHT_LOGO_SVG },
    { type: 'drawable-night', name: 'bootsplash_logo', sizeDp: LAUNCH_LOGO_SIZE_DP, svg: DARK_LOGO_SVG },
  ];
  for (const { type, name, sizeDp, svg } of images) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      await writePng(svg, sizeDp * scale, `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`);
    }
  }
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await sharp(Buffer.from(buildSquareIconSvg()))
    .resize(IOS_ICON_SIZE_PX)
    .removeAlpha()
    .toFile(`${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon.png`);

  const imageSet = `${IOS_ASSET_CATALOG}/BootSplashLogo.imageset`;
  for (const scale of IOS_SCALES) {
    await writePng(LIGHT_LOGO_SVG, LAUNCH_LOGO_SIZE_DP * scale, `${imageSet}/light@${scale}x.png`);
    await writePng(DARK_LOGO_SVG, LAUNCH_LOGO_SIZE_DP * scale, `${imageSet}/dark@${scale}x.png`);
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()]);
