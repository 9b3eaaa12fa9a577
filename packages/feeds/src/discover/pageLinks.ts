import { Parser } from 'htmlparser2';
import { isFeedLink } from '../feedLinks.ts';
import { resolveHttpUrl } from '../urls.ts';

export interface FeedCandidate {
  url: string;
  /** The title that the page gives the feed. */
  label?: string;
}

export interface PageLinks {
  /** Feeds that the page declares with `<link>` tags. */
  declared: FeedCandidate[];
  /** Anchors whose address suggests a feed of this site. */
  anchors: FeedCandidate[];
}

const FEED_LIKE_PATH = /(?:[/.=](?:rss2?|atom|feed|rdf)|(?:rss|atom|feed|index)\.xml|feed\.json)\/?$/i;
const FEED_HOST = /^https?:\/\/(?:feeds?|rss)\d?\./;

export function readPageLinks(html: string, pageUrl: string): PageLinks {
  const links: PageLinks = { declared: [], anchors: [] };
  const siteRoot = new URL('/', pageUrl).href;
  let baseUrl: string | null = null;
  new Parser({
    onopentag(name, { href, rel = '', type = '', title }) {
      if (name === 'base') baseUrl ??= resolveHttpUrl(href, pageUrl);
      const url =
        name === 'link' || name === 'a'
          ? resolveHttpUrl(href?.replace(/^feed:/i, ''), baseUrl ?? pageUrl)
          : null;
      if (!url) return;
      if (isFeedLink({ rel, type, href: url })) links.declared.push({ url, label: title?.trim() });
      else if (
        name === 'a' &&
        (FEED_HOST.test(url) || (url.startsWith(siteRoot) && FEED_LIKE_PATH.test(url)))
      ) {
        links.anchors.push({ url });
      }
    },
  }).end(html);
  return links;
}
