import { Asset } from 'expo-asset';
import { APP_ICON_IMAGES } from '@/theme/appIconImages';
import type { AppIconId } from '@/theme/appIcons';

export function isRestartRequired(): boolean {
  return false;
}

/** Changes the icon of the browser tab. */
export async function applyAppIcon(iconId: AppIconId): Promise<void> {
  const link = document.querySelector<HTMLLinkElement>('link[rel~="icon"]') ?? document.createElement('link');
  link.rel = 'icon';
  link.href = Asset.fromModule(APP_ICON_IMAGES[iconId]).uri;
  document.head.append(link);
}
