/** Draws the launcher icons and splash images of both native projects from the logo. */
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { darkColors } from '@theme/colors';

const LOGO_PATH = 'src/assets/logo.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Tabbas/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

// The size of the logo on LaunchScreen, which replaces the splash screen.
const SPLASH_LOGO_DP = 96;
// Android defines these sizes.
const SPLASH_CANVAS_DP = 288;
const LEGACY_ICON_DP = 48;
const ADAPTIVE_CANVAS_DP = 108;
const ADAPTIVE_VISIBLE_DP = 72;
const IOS_ICON_PX = 1024;

function renderLogo(sizePx: number): Sharp {
  return sharp(LOGO_PATH).resize(sizePx);
}

function renderSquareLogo(sizePx: number): Sharp {
  return renderLogo(sizePx).flatten({ background: darkColors.primary });
}

/** Renders the logo's dark pixels alone, which also serves as the monochrome icon. */
async function renderPin(sizePx: number): Promise<Sharp> {
  const maskSizePx = 4 * sizePx;
  const mask = await renderSquareLogo(maskSizePx)
    .threshold(100)
    .negate()
    .toColourspace('b-w')
    .png()
    .toBuffer();
  const background = darkColors.onPrimary;
  const pin = await sharp({
    create: { width: maskSizePx, height: maskSizePx, channels: 3, background },
  })
    .joinChannel(mask)
    .png()
    .toBuffer();
  return sharp(pin).resize(sizePx);
}

function addMargin(image: Sharp, marginPx: number): Sharp {
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  return image.extend({ ...margins, background: 'transparent' });
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
  await writePng(
    `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    renderLogo(LEGACY_ICON_DP * scale),
  );
  const pin = await renderPin(ADAPTIVE_VISIBLE_DP * scale);
  await writePng(
    `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
    addMargin(pin, ((ADAPTIVE_CANVAS_DP - ADAPTIVE_VISIBLE_DP) / 2) * scale),
  );
  const logo = renderLogo(SPLASH_LOGO_DP * scale);
  await writePng(
    `${ANDROID_DIRECTORY}/drawable-${density}/splash_logo.png`,
    addMargin(logo, ((SPLASH_CANVAS_DP - SPLASH_LOGO_DP) / 2) * scale),
  );
}

async function writeImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale);
  }
  // The App Store refuses an icon with transparency; iOS rounds the corners.
  await writePng(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, renderSquareLogo(IOS_ICON_PX));
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_DIRECTORY}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
      renderLogo(SPLASH_LOGO_DP * scale),
    );
  }
}

void writeImages();
