import { getKnownSiteFeedUrls } from './discover/knownSites.ts';
import { readPageLinks, type FeedCandidate, type PageLinks } from './discover/pageLinks.ts';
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

export interface DocumentSummary extends PageLinks {
  /** `null` if the document is not a feed. */
  feed: Omit<DiscoveredFeed, 'feedUrl'> | null;
}

/** `inspectDocument`, or a function that runs it on another thread. */
type InspectDocument = (document: FetchedDocument) => DocumentSummary | Promise<DocumentSummary>;

const MAX_SCANNED_PAGE_BYTES = 3 * 1024 * 1024;
const MAX_CANDIDATES_PER_STEP = 8;
const MAX_ANCHOR_CANDIDATES = 3;
const MAX_CANDIDATE_FETCHES = 24;
const SECTION_PATHS = ['feed', 'feed.xml', 'index.xml'];
const ROOT_PATHS = ['/feed', '/rss', '/feed.xml', '/rss.xml', '/atom.xml', '/index.xml', '/feed.json'];

/** Throws a `FeedError`: `too_large` or `too_deep`. */
export function inspectDocument(document: FetchedDocument): DocumentSummary {
  const { url, bytes, contentType } = document;
  assertDocumentSize(bytes);
  try {
    if (looksLikeFeed(bytes, contentType)) {
      const { title, siteUrl } = parseFeed(bytes, document);
      return { feed: { title, siteUrl }, declared: [], anchors: [] };
    }
  } catch (error) {
    if (!(error instanceof FeedError) || error.code !== 'not_a_feed') throw error;
  }
  const html = decodeText(bytes.subarray(0, MAX_SCANNED_PAGE_BYTES), contentType);
  return { feed: null, ...readPageLinks(html, url) };
}

function describeFeed(feedUrl: string, { feed }: DocumentSummary, label?: string): DiscoveredFeed | null {
  return feed && { feedUrl, title: feed.title || label || new URL(feedUrl).hostname, siteUrl: feed.siteUrl };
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
  private readonly inspect: InspectDocument;

  constructor(fetchDocument: FetchDocument, inspect: InspectDocument) {
    this.fetchDocument = fetchDocument;
    this.inspect = inspect;
  }

  searchKnownSites(pageUrl: string): Promise<DiscoveredFeed[]> {
    return this.verifyCandidates(getKnownSiteFeedUrls(pageUrl).map((url) => ({ url })));
  }

  searchLinks({ declared, anchors }: PageLinks): Promise<DiscoveredFeed[]> {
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
        return home ? this.searchLinks(await this.inspect(home)) : [];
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
        if (!document || !looksLikeFeed(document.bytes, document.contentType)) return null;
        return describeFeed(document.url, await this.inspect(document), label);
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
export async function discoverFeeds(
  typed: string,
  fetchDocument: FetchDocument,
  inspect: InspectDocument = inspectDocument,
): Promise<DiscoveredFeed[]> {
  const url = normalizeInputUrl(typed);
  const search = new FeedSearch(fetchDocument, inspect);
  let page: FetchedDocument;
  try {
    page = await fetchTypedAddress(typed, url, fetchDocument);
  } catch (error) {
    const knownFeeds = await search.searchKnownSites(url);
    if (knownFeeds.length === 0) throw error;
    return knownFeeds;
  }

  const summary = await inspect(page);
  const feed = describeFeed(page.url, summary);
  if (feed) return [feed];
  const feeds = await findFirst([
    () => search.searchKnownSites(url),
    () => search.searchLinks(summary),
    () => search.searchHomePages(page.url),
    () => search.searchPaths(SECTION_PATHS, page.url),
    () => search.searchPaths(ROOT_PATHS, page.url),
  ]);
  if (feeds.length === 0) throw new FeedError('no_feed_found', `No feed was found at ${url}.`);
  return feeds;
}
