import { getDocumentAsync } from 'expo-document-picker';
import { FailureError } from '@/domain/failures';
import { readPickedFile } from './readPickedFile';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Opens the system's file picker. Resolves to `null` on cancellation, and rejects a file over `maxBytes` unread. */
export async function pickFile(maxBytes: number): Promise<Uint8Array | null> {
  // No type filter: systems disagree about the MIME type of extensions such as `.opml`.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > maxBytes) {
    throw new FailureError({
      code: 'too_large',
      message: `The file exceeds the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
    });
  }
  return readPickedFile(asset);
}
