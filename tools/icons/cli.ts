// Rasterises assets/icon/*.svg into both native projects. Run: npx tsx tools/icons/cli.ts
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSETS = 'ios/Gramwise/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** An adaptive icon's layers measure 108 dp, of which the central 72 dp are visible. */
const LAYER_DP = 108;
const VISIBLE_DP = 72;
const LEGACY_ICON_DP = 48;
const LAUNCH_LOGO_DP = 112;
const APP_STORE_ICON_PX = 1024;
const MASTER_SCALE = 20;
const CORNER_RADIUS_RATIO = 0.225;

function renderLayer(name: string): Promise<Buffer> {
  const density = 72 * MASTER_SCALE;
  return sharp(`assets/icon/${name}.svg`, { density }).png().toBuffer();
}

function cropToVisibleArea(layer: Buffer): Promise<Buffer> {
  const offset = ((LAYER_DP - VISIBLE_DP) / 2) * MASTER_SCALE;
  const size = VISIBLE_DP * MASTER_SCALE;
  return sharp(layer).extract({ left: offset, top: offset, width: size, height: size }).toBuffer();
}

function roundCorners(icon: Buffer): Promise<Buffer> {
  const size = VISIBLE_DP * MASTER_SCALE;
  const mask = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * CORNER_RADIUS_RATIO}" /></svg>`;
  return sharp(icon)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writePng(image: Buffer, sizePx: number, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const png = await sharp(image).resize(sizePx).png({ compressionLevel: 9 }).toBuffer();
  await writeFile(outputPath, png);
}

async function generateIcons(): Promise<void> {
  const background = await renderLayer('background');
  const foreground = await renderLayer('foreground');
  const combined = await sharp(background)
    .composite([{ input: foreground }])
    .toBuffer();
  const square = await cropToVisibleArea(combined);
  const rounded = await roundCorners(square);

  // The App Store rejects an icon with an alpha channel; iOS draws the dark variant's background.
  const opaque = await sharp(square).removeAlpha().toBuffer();
  const transparent = await cropToVisibleArea(foreground);
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  await writePng(opaque, APP_STORE_ICON_PX, `${iconSet}/AppIcon.png`);
  await writePng(transparent, APP_STORE_ICON_PX, `${iconSet}/AppIconDark.png`);
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await writePng(rounded, LAUNCH_LOGO_DP * scale, outputPath);
  }

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writePng(background, LAYER_DP * scale, `${mipmap}/ic_launcher_background.png`);
    await writePng(foreground, LAYER_DP * scale, `${mipmap}/ic_launcher_foreground.png`);
    await writePng(rounded, LEGACY_ICON_DP * scale, `${mipmap}/ic_launcher.png`);
    await writePng(rounded, LAUNCH_LOGO_DP * scale, `${drawable}/launch_logo.png`);
  }
}

void generateIcons();
