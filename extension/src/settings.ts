/** Returns the origin of the user's browser Riffle, or null when feeds open in the app. */
export async function loadWebAppOrigin(): Promise<string | null> {
  const { webAppOrigin } = await chrome.storage.local.get('webAppOrigin');
  return typeof webAppOrigin === 'string' ? webAppOrigin : null;
}

export function saveWebAppOrigin(webAppOrigin: string | null): Promise<void> {
  return chrome.storage.local.set({ webAppOrigin });
}
