import { openURL } from 'expo-linking';

/** Resolves to false if no app handles `url`. `canOpenURL` cannot tell, since it fails for undeclared schemes. */
export function launchApp(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
