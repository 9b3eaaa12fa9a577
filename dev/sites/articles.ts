import type { SampleSite } from './catalog.ts';

export interface SampleArticle {
  /** Unique across all sites; also the item's guid. */
  id: string;
  slug: string;
  title: string;
  link: string;
  imageUrl: string | null;
  /** Epoch milliseconds. */
  publishedAt: number;
  /** The shortened body that the feed carries. */
  contentHtml: string;
  /** The full body on the article's page. */
  pageHtml: string;
}

export interface SampleFeed {
  site: SampleSite;
  title: string;
  feedUrl: string;
  siteUrl: string;
  /** Newest first. */
  articles: SampleArticle[];
}

const HOUR_MS = 3_600_000;
const FEED_FILE_NAMES = { rss: 'feed.xml', atom: 'atom.xml', json: 'feed.json' };

function rotateArray<Value>(values: Value[], offset: number): Value[] {
  const start = offset % values.length;
  return [...values.slice(start), ...values.slice(0, start)];
}

function createArticle(site: SampleSite, siteUrl: string, index: number, now: number): SampleArticle {
  const title = site.headlines[index] ?? '';
  const slug = (title.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
  // Some articles have no image, as in real feeds.
  const imageUrl = index % 6 === 4 ? null : `${siteUrl}images/${index}.png`;
  const paragraphs = rotateArray(site.paragraphs, index).map((text) => `<p>${text}</p>`);
  const opening =
    (imageUrl ? `<p><img src="${imageUrl}" alt="" width="960" height="600"></p>` : '') +
    paragraphs.slice(0, 3).join('');
  const links = rotateArray(site.linkedDomains, index)
    .slice(0, 2)
    .map((domain) => `<a href="https://${domain}/notes/${index + 1}">${domain}</a>`);
  const references = `<p>There is more background at ${links.join(' and ')}.</p>`;
  return {
    id: `urn:sample:${site.slug}:${slug}`,
    slug,
    title,
    link: `${siteUrl}articles/${slug}`,
    imageUrl,
    publishedAt: Math.floor((now - (index + 0.06) * site.postIntervalHours * HOUR_MS) / 1000) * 1000,
    contentHtml: opening + references,
    pageHtml: `${opening}<h2>The rest of the story</h2>${paragraphs.slice(3).join('')}${references}`,
  };
}

/** Generates the main feed of `site` as served from the origin `baseUrl`, with dates relative to `now`. */
export function createSampleFeed(site: SampleSite, baseUrl: string, now: number): SampleFeed {
  const siteUrl = `${baseUrl}/${site.slug}/`;
  return {
    site,
    title: site.title,
    feedUrl: siteUrl + FEED_FILE_NAMES[site.format],
    siteUrl,
    articles: site.headlines.map((_title, index) => createArticle(site, siteUrl, index, now)),
  };
}

/** Returns every feed of the site whose main feed is `feed`. */
export function listSiteFeeds(feed: SampleFeed): SampleFeed[] {
  if (!feed.site.hasHighlightsFeed) return [feed];
  const articles = feed.articles.filter((_article, index) => index % 5 === 0);
  return [
    feed,
    { ...feed, title: `${feed.title}: Highlights`, feedUrl: `${feed.siteUrl}highlights.xml`, articles },
  ];
}
