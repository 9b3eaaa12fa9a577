import { MINUTE_MS } from '@/domain/time';
import type { TextFile } from './exportFile';

/** Downloads the file, as UTF-8. */
export async function exportFile({ name, text, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the URL only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
