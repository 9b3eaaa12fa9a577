import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a URL of a bundled TrueType font. It is a data URL, because a web view cannot read the app's files. */
export async function loadFontUrl(fontModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(fontModule).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}
