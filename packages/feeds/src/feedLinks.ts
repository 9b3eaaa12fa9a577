export interface LinkAttributes {
  rel: string;
  type: string;
  href: string;
}

const FEED_TYPE = /^application\/(?:(?:rss|atom|rdf|x\.atom)\+xml|feed\+json)/i;
const GENERIC_TYPE = /^(?:application|text)\/(?:xml|json)(?:;|$)/i;

/** Whether a `<link>` advertises a feed. Shared by discovery and the browser extension. */
export function isFeedLink({ rel, type, href }: LinkAttributes): boolean {
  const relations = rel.toLowerCase().split(/\s+/);
  if (relations.includes('feed')) return true;
  if (rel && !relations.includes('alternate')) return false;
  // Generic types also label APIs, such as WordPress's REST endpoints, so the address must suggest a feed.
  return (
    FEED_TYPE.test(type.trim()) ||
    (GENERIC_TYPE.test(type.trim()) && /[^/]\/(?!\/|wp-json).*(?:feed|rss|atom)/i.test(href.slice(0, 500)))
  );
}
