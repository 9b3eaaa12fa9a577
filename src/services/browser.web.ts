/** Opens an http(s) `url` in a new tab. expo-web-browser would open a popup that keeps its `opener`. */
export function openInBrowser(url: string): void {
  window.open(url, '_blank', 'noopener,noreferrer');
}
