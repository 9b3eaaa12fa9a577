import { setImageAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import type { ContentApi } from '@/api/backendApi';

export async function copyImage(imageUrl: string, _api: ContentApi): Promise<void> {
  const file = new File(Paths.cache, 'copied-image');
  await File.downloadFileAsync(imageUrl, file, { idempotent: true });
  await setImageAsync(await file.base64());
}
