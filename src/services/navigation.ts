import { router } from 'expo-router';

/** Goes back, or to Sources when a link opened the app on the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
