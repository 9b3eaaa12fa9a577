import { isFeedLink, type LinkAttributes } from '@riffle/feeds/feedLinks';
import { getUrlKey, resolveHttpUrl } from '@riffle/feeds/urls';

export interface PageFeed {
  url: string;
  title: string;
}

/** Serialized and run inside the page, so it must not refer to anything outside its own body. */
function collectLinks(): (LinkAttributes & { title: string })[] {
  const elements = document.querySelectorAll<HTMLLinkElement | HTMLAnchorElement>(
    'link[href], a[href][type]',
  );
  return Array.from(elements, ({ rel, type, href, title }) => ({
    rel,
    type,
    href,
    title: title.trim() || document.title,
  }));
}

/** Returns the distinct feeds that the page declares. Rejects when the browser denies access to the tab. */
export async function findPageFeeds(tabId: number): Promise<PageFeed[]> {
  const [injection] = await chrome.scripting.executeScript({ target: { tabId }, func: collectLinks });
  const feeds = new Map<string, PageFeed>();
  for (const link of injection?.result?.filter(isFeedLink) ?? []) {
    const url = resolveHttpUrl(link.href);
    if (url && !feeds.has(getUrlKey(url)))
      feeds.set(getUrlKey(url), { url, title: link.title || new URL(url).hostname });
  }
  return Array.from(feeds.values());
}
