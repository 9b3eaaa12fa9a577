import { getKnownSiteFeedUrls } from './discover/knownSites.ts';
import { readPageLinks, type FeedCandidate } from './discover/pageLinks.ts';
import { FeedError } from './errors.ts';
import { looksLikeFeed, parseFeed } from './feed.ts';
import { assertDocumentSize } from './limits.ts';
import { decodeText } from './text.ts';
import { getUrlKey, hasExplicitScheme, normalizeInputUrl } from './urls.ts';

export interface FetchedDocument {
  /** The final URL, after redirects. */
  url: string;
  contentType: string | null;
  bytes: Uint8Array;
}

/** Must reject on a network failure or an error status. */
export type FetchDocument = (url: string) => Promise<FetchedDocument>;

export interface DiscoveredFeed {
  feedUrl: string;
  title: string;
  siteUrl: string | null;
}

const MAX_CANDIDATES_PER_STEP = 8;
const MAX_ANCHOR_CANDIDATES = 3;
const MAX_CANDIDATE_FETCHES = 24;
const SECTION_PATHS = ['feed', 'feed.xml', 'index.xml'];
const ROOT_PATHS = ['/feed', '/rss', '/feed.xml', '/rss.xml', '/atom.xml', '/index.xml', '/feed.json'];

function describeFeed(document: FetchedDocument, label?: string): DiscoveredFeed | null {
  if (!looksLikeFeed(document.bytes, document.contentType)) return null;
  try {
    const { title, siteUrl } = parseFeed(document.bytes, document);
    return { feedUrl: document.url, title: title || label || new URL(document.url).hostname, siteUrl };
  } catch (error) {
    if (error instanceof FeedError && error.code === 'not_a_feed') return null;
    throw error;
  }
}

/** Runs `steps` in order and returns the first non-empty result. */
async function findFirst(steps: (() => Promise<DiscoveredFeed[]>)[]): Promise<DiscoveredFeed[]> {
  for (const step of steps) {
    const feeds = await step();
    if (feeds.length > 0) return feeds;
  }
  return [];
}

class FeedSearch {
  private readonly requestedUrls = new Set<string>();
  private readonly fetchDocument: FetchDocument;

  constructor(fetchDocument: FetchDocument) {
    this.fetchDocument = fetchDocument;
  }

  searchKnownSites(pageUrl: string): Promise<DiscoveredFeed[]> {
    return this.verifyCandidates(getKnownSiteFeedUrls(pageUrl).map((url) => ({ url })));
  }

  searchPage(page: FetchedDocument): Promise<DiscoveredFeed[]> {
    assertDocumentSize(page.bytes);
    const { declared, anchors } = readPageLinks(decodeText(page.bytes, page.contentType), page.url);
    return findFirst([
      () => this.verifyCandidates(declared),
      () => this.verifyCandidates(anchors.slice(0, MAX_ANCHOR_CANDIDATES)),
    ]);
  }

  /** Searches the first path segment, where a blog on a larger site has its home page, and then the root. */
  searchHomePages(pageUrl: string): Promise<DiscoveredFeed[]> {
    const { origin, pathname } = new URL(pageUrl);
    const homePaths = [/^\/[^/]+\//.exec(pathname)?.[0] ?? '/', '/'];
    return findFirst(
      homePaths.map((path) => async () => {
        const home = origin + path === pageUrl ? null : await this.fetchCandidate(origin + path);
        return home ? this.searchPage(home) : [];
      }),
    );
  }

  /** Returns one feed at most, because well-known paths are usually aliases of each other. */
  async searchPaths(paths: string[], pageUrl: string): Promise<DiscoveredFeed[]> {
    const { origin, pathname } = new URL(pageUrl);
    const sectionUrl = `${origin}${pathname.replace(/\/(?:[^/.]*\.\w+)?$/, '')}/`;
    const feeds = await this.verifyCandidates(paths.map((path) => ({ url: new URL(path, sectionUrl).href })));
    return feeds.slice(0, 1);
  }

  /** Returns null on failure: a candidate is a guess, and the next one may succeed. */
  private async fetchCandidate(url: string): Promise<FetchedDocument | null> {
    if (this.requestedUrls.has(url) || this.requestedUrls.size >= MAX_CANDIDATE_FETCHES) return null;
    this.requestedUrls.add(url);
    return this.fetchDocument(url).catch(() => null);
  }

  private async verifyCandidates(candidates: FeedCandidate[]): Promise<DiscoveredFeed[]> {
    const results = await Promise.allSettled(
      candidates.slice(0, MAX_CANDIDATES_PER_STEP).map(async ({ url, label }) => {
        const document = await this.fetchCandidate(url);
        return document && describeFeed(document, label);
      }),
    );
    const feeds = results.flatMap((result) =>
      result.status === 'fulfilled' && result.value ? [result.value] : [],
    );
    return Array.from(new Map(feeds.map((feed) => [getUrlKey(feed.feedUrl), feed])).values());
  }
}

async function fetchTypedAddress(
  typed: string,
  url: string,
  fetchDocument: FetchDocument,
): Promise<FetchedDocument> {
  try {
    return await fetchDocument(url);
  } catch (error) {
    if (hasExplicitScheme(typed)) throw error;
    return fetchDocument(url.replace(/^https:/, 'http:')).catch(() => Promise.reject(error));
  }
}

/**
 * Finds the feeds of a typed address; each result was fetched and parsed. Throws a `FeedError`
 * (`invalid_url`, `no_feed_found`, `too_large`, `too_deep`), or the error of the first `fetchDocument` call.
 */
export async function discoverFeeds(typed: string, fetchDocument: FetchDocument): Promise<DiscoveredFeed[]> {
  const url = normalizeInputUrl(typed);
  const search = new FeedSearch(fetchDocument);
  let page: FetchedDocument;
  try {
    page = await fetchTypedAddress(typed, url, fetchDocument);
  } catch (error) {
    const knownFeeds = await search.searchKnownSites(url);
    if (knownFeeds.length === 0) throw error;
    return knownFeeds;
  }

  const feed = describeFeed(page);
  if (feed) return [feed];
  const feeds = await findFirst([
    () => search.searchKnownSites(url),
    () => search.searchPage(page),
    () => search.searchHomePages(page.url),
    () => search.searchPaths(SECTION_PATHS, page.url),
    () => search.searchPaths(ROOT_PATHS, page.url),
  ]);
  if (feeds.length === 0) throw new FeedError('no_feed_found', `No feed was found at ${url}.`);
  return feeds;
}
