import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { getNativeIconName, type AppIconId } from '@/theme/appIcons';

let lastAppliedName: string | null | undefined;

/**
 * On Android the library switches from the icon of the running activity. A second change from the same
 * activity would leave two launcher entries enabled.
 */
export function isRestartRequired(): boolean {
  return Platform.OS === 'android' && lastAppliedName !== undefined && lastAppliedName !== getAppIconName();
}

export async function applyAppIcon(iconId: AppIconId): Promise<void> {
  const name = iconId === 'default' ? null : getNativeIconName(iconId);
  await setAlternateAppIcon(name);
  lastAppliedName = name;
}
