import sharp from 'sharp';
import type { ImageMotif, SampleSite } from './catalog.ts';

interface Drawing {
  /** Returns a color near the site's hue with the given lightness, in percent. */
  getColor: (lightness: number, hueShift?: number) => string;
  /** Returns the next value of a seeded sequence, from `min` up to `max`. */
  getRandom: (min: number, max: number) => number;
}

const WIDTH = 960;
const HEIGHT = 600;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawBackground(color: string): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>`;
}

function drawSky({ getColor, getRandom }: Drawing): string {
  const sun = `<circle cx="${getRandom(260, 700)}" cy="${getRandom(130, 220)}" r="${getRandom(55, 95)}" fill="#ffd98a"/>`;
  return drawBackground(getColor(getRandom(80, 90), getRandom(-30, 30))) + sun;
}

function drawRidges(drawing: Drawing, wavelength: number, amplitude: number): string {
  const ridges = repeatShape(4, (layer) => {
    const start = `M${drawing.getRandom(-2 * wavelength, 0)} ${290 + layer * 80}`;
    const curve = `q${wavelength / 2} ${-amplitude} ${wavelength} 0${` t${wavelength} 0`.repeat(12)}`;
    return `<path d="${start} ${curve} V${HEIGHT} H-999Z" fill="${drawing.getColor(62 - layer * 13, layer * 6)}"/>`;
  });
  return drawSky(drawing) + ridges;
}

function drawSkyline(drawing: Drawing): string {
  const { getColor, getRandom } = drawing;
  const buildings = repeatShape(33, (index) => {
    const layer = Math.floor(index / 11);
    const top = getRandom(200, 340) + layer * 100;
    return `<rect x="${(index % 11) * 96 - layer * 34}" y="${top}" width="${getRandom(70, 100)}" height="${HEIGHT}" rx="6" fill="${getColor(68 - layer * 20)}"/>`;
  });
  return drawSky(drawing) + buildings;
}

function drawOrbits({ getColor, getRandom }: Drawing): string {
  const stars = repeatShape(
    70,
    () =>
      `<circle cx="${getRandom(0, WIDTH)}" cy="${getRandom(0, HEIGHT)}" r="${getRandom(1, 4)}" fill="#fff" opacity="0.7"/>`,
  );
  const orbits = repeatShape(4, (index) => {
    const radius = 130 + index * 75;
    return `<circle r="${radius}" fill="none" stroke="${getColor(48)}" stroke-width="3"/>
      <circle cx="${radius}" r="${getRandom(14, 34)}" fill="${getColor(72, getRandom(-80, 120))}" transform="rotate(${getRandom(0, 360)})"/>`;
  });
  return `${drawBackground(getColor(16))}${stars}<g transform="translate(${getRandom(380, 580)} 300)"><circle r="66" fill="#ffd98a"/>${orbits}</g>`;
}

function drawTiles({ getColor, getRandom }: Drawing): string {
  const shapes = [
    'M-100-100h200a200 200 0 0 1-200 200Z',
    'M-100 0a100 100 0 0 1 200 0Z',
    'M-100-100h200L-100 100Z',
  ];
  return repeatShape(
    15,
    (
      index,
    ) => `<g transform="translate(${(index % 5) * 200 + 80} ${Math.floor(index / 5) * 200 + 100}) rotate(${getRandom(0, 4) * 90})">
      <rect x="-100" y="-100" width="200" height="200" fill="${getColor(getRandom(76, 94))}"/>
      <path d="${shapes[getRandom(0, shapes.length)]}" fill="${getColor(getRandom(30, 64), getRandom(-22, 22))}"/></g>`,
  );
}

const MOTIFS: Record<ImageMotif, (drawing: Drawing) => string> = {
  hills: (drawing) => drawRidges(drawing, 460, 110),
  waves: (drawing) => drawRidges(drawing, 110, 34),
  skyline: drawSkyline,
  orbits: drawOrbits,
  tiles: drawTiles,
};

/** Draws the PNG preview of a site's article. The same arguments always give the same image. */
export function drawPreviewImage({ hue, motif }: SampleSite, articleIndex: number): Promise<Buffer> {
  let state = (hue + 1) * 7919 + articleIndex * 104_729;
  const shapes = MOTIFS[motif]({
    getColor: (lightness, hueShift = 0) => `hsl(${(hue + hueShift + 360) % 360}, 56%, ${lightness}%)`,
    getRandom: (min, max) => {
      state = (state * 48_271) % 2_147_483_647;
      return min + (state % (max - min));
    },
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
