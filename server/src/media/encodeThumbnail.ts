import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/apiError.ts';

const MAX_EDGE_PIXELS = 640;
const MAX_INPUT_MEGAPIXELS = 40;
const TIMEOUT_SECONDS = 5;
/** sharp also reads SVG, which can reference other resources and render without bound. */
const RASTER_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];

// Each image is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

/** sharp shares libuv's four threads with DNS lookups and compression. */
const limitEncoding = pLimit(2);

/** Returns a WebP without metadata. */
export async function encodeThumbnail(source: Uint8Array): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(source).catch(() => undefined);
  if (!RASTER_EXTENSIONS.includes(fileType?.ext ?? '')) {
    throw new ApiError('unexpected_response', 'The response is not a JPEG, PNG, WebP, GIF or AVIF image.');
  }
  try {
    return await limitEncoding(() =>
      sharp(source, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, autoOrient: true, failOn: 'error' })
        .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 72, effort: 2 })
        .timeout({ seconds: TIMEOUT_SECONDS })
        .toBuffer(),
    );
  } catch {
    throw new ApiError(
      'unexpected_response',
      `The image is corrupt or larger than ${MAX_INPUT_MEGAPIXELS} megapixels.`,
    );
  }
}
