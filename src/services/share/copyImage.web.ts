import type { ContentApi } from '@/api/backendApi';
import { createStatusFailure, FailureError } from '@/domain/failures';

/** A page may not read another origin's image, so this fetches the backend's copy. Clipboards accept only PNG. */
async function fetchPng(imageUrl: string, api: ContentApi): Promise<Blob> {
  const [thumbnailUrl = imageUrl] = await api.registerThumbnails([imageUrl]);
  // A response cached for an `<img>` lacks the CORS header.
  const response = await fetch(thumbnailUrl, { cache: 'reload' });
  if (!response.ok) throw new FailureError(createStatusFailure(response.status));
  const bitmap = await createImageBitmap(await response.blob());
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.convertToBlob({ type: 'image/png' });
}

export async function copyImage(imageUrl: string, api: ContentApi): Promise<void> {
  // The write must start during the user's gesture, so the item takes a promise.
  const png = fetchPng(imageUrl, api);
  await Promise.all([png, navigator.clipboard.write([new ClipboardItem({ 'image/png': png })])]);
}
