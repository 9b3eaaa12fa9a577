import { escapeUTF8 } from 'entities/escape';
import type { FeedFormat } from './catalog.ts';

export interface PublishedItem {
  id: string;
  title: string;
  /** A `Date` or epoch milliseconds. */
  publishedAt: number | Date;
  contentHtml?: string;
  link?: string;
}

interface FeedDocument {
  title: string;
  feedUrl: string;
  siteUrl: string;
  articles: PublishedItem[];
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

function renderElement(name: string, text: string | undefined, attributes = ''): string {
  return text === undefined ? '' : `<${name}${attributes}>${escapeUTF8(text)}</${name}>`;
}

function renderRss({ title, siteUrl, articles }: FeedDocument): string {
  const items = articles.map(
    (article) => `<item>
      ${renderElement('guid', article.id, ' isPermaLink="false"')}
      ${renderElement('title', article.title)}
      ${renderElement('link', article.link)}
      ${renderElement('pubDate', new Date(article.publishedAt).toUTCString())}
      ${renderElement('description', article.contentHtml)}
    </item>`,
  );
  return `${XML_DECLARATION}
    <rss version="2.0"><channel>
    ${renderElement('title', title)}${renderElement('link', siteUrl)}${renderElement('description', title)}
    ${items.join('\n')}
    </channel></rss>`;
}

function renderAtom({ title, feedUrl, siteUrl, articles }: FeedDocument): string {
  const entries = articles.map(
    (article) => `<entry>
      ${renderElement('id', article.id)}
      ${renderElement('title', article.title)}
      <link href="${escapeUTF8(article.link ?? siteUrl)}"/>
      ${renderElement('updated', new Date(article.publishedAt).toISOString())}
      ${renderElement('content', article.contentHtml, ' type="html"')}
    </entry>`,
  );
  return `${XML_DECLARATION}
    <feed xmlns="http://www.w3.org/2005/Atom">
    ${renderElement('id', feedUrl)}${renderElement('title', title)}
    ${renderElement('updated', new Date(articles[0]?.publishedAt ?? 0).toISOString())}
    <link href="${escapeUTF8(siteUrl)}"/><link rel="self" href="${escapeUTF8(feedUrl)}"/>
    ${entries.join('\n')}
    </feed>`;
}

function renderJsonFeed({ title, feedUrl, siteUrl, articles }: FeedDocument): string {
  return JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title,
    home_page_url: siteUrl,
    feed_url: feedUrl,
    items: articles.map((article) => ({
      id: article.id,
      title: article.title,
      url: article.link,
      date_published: new Date(article.publishedAt).toISOString(),
      content_html: article.contentHtml,
    })),
  });
}

export const FEED_FORMATS: Record<
  FeedFormat,
  { contentType: string; render: (feed: FeedDocument) => string }
> = {
  rss: { contentType: 'application/rss+xml', render: renderRss },
  atom: { contentType: 'application/atom+xml', render: renderAtom },
  json: { contentType: 'application/feed+json', render: renderJsonFeed },
};
