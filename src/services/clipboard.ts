import { setStringAsync } from 'expo-clipboard';

/** Rejects if the platform denies clipboard access. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The clipboard write was denied.');
}
