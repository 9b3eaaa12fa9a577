import { openURL } from 'expo-linking';
import { isWebUrl } from '@/domain/links';
import { openInBrowser } from '../browser';

const LAUNCH_TIMEOUT_MS = 1500;

/** Resolves to false if no app handles `url`. A browser's only sign of a handler is that the page loses focus. */
export async function launchApp(url: string): Promise<boolean> {
  if (isWebUrl(url)) {
    openInBrowser(url);
    return true;
  }
  const signal = AbortSignal.timeout(LAUNCH_TIMEOUT_MS);
  const hasLostFocus = new Promise<boolean>((resolve) => {
    window.addEventListener('blur', () => resolve(true), { signal });
    signal.addEventListener('abort', () => resolve(!document.hasFocus()));
  });
  return openURL(url).then(
    () => hasLostFocus,
    () => false,
  );
}
