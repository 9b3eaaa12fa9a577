import { parseFeed } from '../src/feed.ts';

export const FEED_URL = 'https://site.example/blog/feed.xml';

export function parseDocument(document: string | Uint8Array, contentType: string | null = null) {
  return parseFeed(Buffer.from(document), { url: FEED_URL, contentType });
}

export function createRss(...items: string[]) {
  return `<rss version="2.0"><channel><title>Site</title>${items.map((item) => `<item>${item}</item>`).join('\n')}</channel></rss>`;
}

export function parseRssItems(...items: string[]) {
  return parseDocument(createRss(...items)).items;
}

export function parseRssItem(item: string) {
  return parseRssItems(item)[0]!;
}

export function parseAtomEntry(entry: string) {
  return parseDocument(`<feed xmlns="http://www.w3.org/2005/Atom"><entry>${entry}</entry></feed>`).items[0]!;
}
