const MESSAGE_LIFETIME_MS = 7000;

/** Has the screen reader speak `message`. Browsers without `ariaNotify` use the live region in index.html. */
export function announceMessage(message: string): void {
  const page: Document & { ariaNotify?(message: string): void } = document;
  if (page.ariaNotify) {
    page.ariaNotify(message);
    return;
  }
  const node = document.createElement('div');
  node.textContent = message;
  document.getElementById('announcements')?.append(node);
  setTimeout(() => node.remove(), MESSAGE_LIFETIME_MS);
}
