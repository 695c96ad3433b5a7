import sharp from 'sharp';
import { ANDROID_MAIN_DIRECTORY, resolveProjectPath } from './projectFiles';

const XHDPI_PIXELS_PER_DP = 2;

/** Returns the diameter of the smallest centered circle that contains every visible pixel. */
async function measureVisibleDiameterPx(imagePath: string) {
  const { data, info } = await sharp(imagePath).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  const center = (info.width - 1) / 2;
  let radius = 0;
  data.forEach((alpha, index) => {
    if (alpha === 0) return;
    radius = Math.max(radius, Math.hypot((index % info.width) - center, Math.floor(index / info.width) - center));
  });
  return 2 * radius;
}

it.each([
  ['drawable-xhdpi/bootsplash_logo.png', 192],
  ['mipmap-xhdpi/ic_launcher_foreground.png', 66],
])('keeps %s inside the %i dp circle that Android never clips', async (resourcePath, diameterDp) => {
  const diameterPx = await measureVisibleDiameterPx(resolveProjectPath(ANDROID_MAIN_DIRECTORY, 'res', resourcePath));

  expect(diameterPx / XHDPI_PIXELS_PER_DP).toBeLessThan(diameterDp);
});

it('has an opaque 1024 px icon for the App Store', async () => {
  const iconPath = resolveProjectPath('ios/Foldout/Images.xcassets/AppIcon.appiconset/icon.png');

  expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
