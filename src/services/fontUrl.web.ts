import { Asset } from 'expo-asset';

export async function loadFontUrl(fontModule: number): Promise<string> {
  return Asset.fromModule(fontModule).uri;
}
