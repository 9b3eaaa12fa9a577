import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ContentApi } from '@/api/backendApi';
import { resolveThumbnailUri } from '../thumbnails/thumbnailCache';

/** 44 points at 3x. A widget process has too little memory for full-size images. */
const THUMBNAIL_SIZE_PX = 132;
const MAX_DECODED_SIZE_PX = 640;

/** Returns the centre square of the image as a base64 PNG. */
export async function loadWidgetThumbnail(api: ContentApi, imageUrl: string): Promise<string> {
  const uri = (await resolveThumbnailUri(api, imageUrl)) ?? imageUrl;
  const source = await Image.loadAsync(uri, {
    maxWidth: MAX_DECODED_SIZE_PX,
    maxHeight: MAX_DECODED_SIZE_PX,
  });
  const context = ImageManipulator.manipulate(source);
  // `source` reports its size in points, and `crop` takes pixels.
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const thumbnail = await context
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: THUMBNAIL_SIZE_PX })
    .renderAsync();
  const result = await thumbnail.saveAsync({ format: SaveFormat.PNG, base64: true });
  new File(result.uri).delete();
  return result.base64 ?? '';
}
