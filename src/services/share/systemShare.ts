import { Platform, Share } from 'react-native';
import type { SharedLink } from '@/domain/shareTemplates';
import { showErrorToast } from '../errorToast';

export function hasSystemShareSheet(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

export function openSystemShareSheet({ title, url }: SharedLink): void {
  // Android ignores `url`. iOS offers Reading List and browser extensions only for a `url` without a `message`.
  const content = Platform.OS === 'android' ? { title, message: url } : { title, url };
  Share.share(content, { subject: title }).catch((error: Error) => {
    // Browsers reject when the user closes the sheet.
    if (error.name !== 'AbortError') showErrorToast(error);
  });
}
