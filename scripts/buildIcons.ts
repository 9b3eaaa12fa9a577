import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { APP_ICON_COLORS, APP_ICON_IDS } from '../src/theme/appIcons';

// Draws every image in assets/icons from assets/mark.svg.

interface IconImage {
  name: string;
  size: number;
  /** The mark's side, as a fraction of the image's. */
  markRatio: number;
  mark: string;
  background?: string;
  cornerRatio?: number;
}

const IOS_ICON = { size: 1024, markRatio: 0.6 };
/** Keeps the mark inside the 66 dp circle that every launcher mask shows of a 108 dp layer. */
const ANDROID_FOREGROUND = { size: 432, markRatio: 0.38 };
/** For the picker, the browser tab and the extension. */
const ROUNDED_ICON = { size: 192, markRatio: 0.64, cornerRatio: 0.225 };
/** Android crops the splash image to a circle. */
const SPLASH_IMAGE = { size: 640, markRatio: 0.66 };

const IMAGES: IconImage[] = [
  ...APP_ICON_IDS.flatMap((iconId) => [
    { name: iconId, ...IOS_ICON, ...APP_ICON_COLORS[iconId] },
    { name: `${iconId}-foreground`, ...ANDROID_FOREGROUND, mark: APP_ICON_COLORS[iconId].mark },
    { name: `${iconId}-rounded`, ...ROUNDED_ICON, ...APP_ICON_COLORS[iconId] },
  ]),
  { name: 'default-dark', ...IOS_ICON, mark: APP_ICON_COLORS.midnight.mark },
  { name: 'default-tinted', ...IOS_ICON, mark: '#FFFFFF', background: '#000000' },
  { name: 'splash-light', ...SPLASH_IMAGE, mark: APP_ICON_COLORS.daylight.mark },
  { name: 'splash-dark', ...SPLASH_IMAGE, mark: APP_ICON_COLORS.midnight.mark },
];

const assetDirectory = path.resolve(__dirname, '../assets');
const markSvg = readFileSync(path.join(assetDirectory, 'mark.svg'), 'utf8');

function buildSvg({ size, markRatio, mark, background = 'none', cornerRatio = 0 }: IconImage): string {
  const markSize = size * markRatio;
  const offset = (size - markSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${mark}">
    <rect width="${size}" height="${size}" rx="${size * cornerRatio}" fill="${background}" />
    <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${markSvg}</svg>
  </svg>`;
}

for (const image of IMAGES) {
  void sharp(Buffer.from(buildSvg(image)))
    .png({ palette: true })
    .toFile(path.join(assetDirectory, 'icons', `${image.name}.png`));
}
