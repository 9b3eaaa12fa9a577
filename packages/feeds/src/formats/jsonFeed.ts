import { FeedError } from '../errors.ts';
import { assertItemCount } from '../limits.ts';
import { resolveHttpUrl } from '../urls.ts';
import { appendAttachments, createAttachment, findImageUrl, renderImage } from './attachments.ts';
import { parseDate } from './dates.ts';
import { collapseWhitespace, convertTextToHtml, toPlainText } from './plainText.ts';
import type { SourceFeed, SourceItem } from './types.ts';

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function readObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isObject) : [];
}

function readString(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function readUrl(value: unknown, feedUrl: string): string | null {
  return resolveHttpUrl(readString(value), feedUrl);
}

function readAuthor(owner: JsonObject): string | null {
  const names = [owner.authors ?? owner.author]
    .flat()
    .map((author) => readString(isObject(author) ? author.name : author));
  return collapseWhitespace(names.filter(Boolean).join(', ')) || null;
}

function readItem(item: JsonObject, feedUrl: string, feedAuthor: string | null): SourceItem {
  const guid = readString(item.id);
  const link = readUrl(item.url, feedUrl) ?? readUrl(item.external_url, feedUrl) ?? resolveHttpUrl(guid);
  const attachments = readObjects(item.attachments).flatMap((attachment) => {
    const url = readUrl(attachment.url, feedUrl);
    return url ? [createAttachment(url, readString(attachment.mime_type))] : [];
  });
  const imageUrl =
    readUrl(item.image, feedUrl) ?? readUrl(item.banner_image, feedUrl) ?? findImageUrl(attachments);
  const html =
    readString(item.content_html) ||
    convertTextToHtml(readString(item.content_text) || readString(item.summary));
  return {
    guid,
    title: toPlainText(readString(item.title)),
    link,
    author: readAuthor(item) ?? feedAuthor,
    publishedAt: parseDate(readString(item.date_published)) ?? parseDate(readString(item.date_modified)),
    imageUrl,
    contentHtml: appendAttachments(html || renderImage(imageUrl), attachments),
    baseUrl: readUrl(item.url, feedUrl) ?? feedUrl,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FeedError('not_a_feed', `The document is not valid JSON (${String(error)}).`);
  }
}

/** Reads JSON Feed 1.0 and 1.1. */
export function readJsonFeed(text: string, feedUrl: string): SourceFeed {
  const feed = parseJson(text);
  if (
    !isObject(feed) ||
    !(readString(feed.version).includes('jsonfeed.org') || (feed.title && Array.isArray(feed.items)))
  ) {
    throw new FeedError('not_a_feed', 'The document is JSON, but has no JSON Feed "version" or "items".');
  }
  const items = readObjects(feed.items);
  assertItemCount(items.length);
  const author = readAuthor(feed);
  return {
    title: toPlainText(readString(feed.title)),
    siteUrl: readUrl(feed.home_page_url, feedUrl),
    selfUrl: readUrl(feed.feed_url, feedUrl),
    items: items.map((item) => readItem(item, feedUrl, author)),
  };
}
