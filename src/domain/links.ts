import { resolveHttpUrl } from '@riffle/feeds/urls';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function isContactUrl(url: string): boolean {
  return /^(?:mailto|tel):/i.test(url);
}

/** Returns the path of a hand-off link. It names the article by URL, because ids differ between devices. */
export function buildHandOffPath(articleUrl: string): string {
  return `article/link?url=${encodeURIComponent(articleUrl)}`;
}

export function canFramePage(url: string, appOrigin: string): boolean {
  const pageUrl = resolveHttpUrl(url);
  return pageUrl !== null && new URL(pageUrl).origin !== appOrigin;
}
