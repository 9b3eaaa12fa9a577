// Builds the unpacked extension into the directory given as the first argument, or into extension/dist.
import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';

const ICON_SIZES = [16, 32, 48, 128];
const sourceDirectory = import.meta.dirname;
const outputDirectory = process.argv[2] ?? join(sourceDirectory, 'dist');

await mkdir(join(outputDirectory, 'icons'), { recursive: true });
await cp(join(sourceDirectory, 'static'), outputDirectory, { recursive: true });
await build({
  entryPoints: ['popup.ts', 'options.ts'].map((name) => join(sourceDirectory, 'src', name)),
  outdir: outputDirectory,
  bundle: true,
  format: 'esm',
  target: 'es2022',
});
for (const size of ICON_SIZES) {
  await sharp(join(sourceDirectory, '../assets/icons/default-rounded.png'))
    .resize(size)
    .toFile(join(outputDirectory, 'icons', `${size}.png`));
}
