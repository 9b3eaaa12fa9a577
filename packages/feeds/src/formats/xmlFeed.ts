import { FeedError } from '../errors.ts';
import { assertItemCount } from '../limits.ts';
import { resolveHttpUrl } from '../urls.ts';
import { getAttribute, getBaseUrl, getText, readFirst } from '../xml/content.ts';
import { findChild, findDescendant, parseXml, type XmlElement } from '../xml/document.ts';
import { repairXml } from '../xml/repair.ts';
import { appendAttachments, renderImage, renderVideoLink } from './attachments.ts';
import { readAuthor, readBody, readDate, readPageLink, readRelatedLink, readTitle } from './fields.ts';
import { readMedia } from './media.ts';
import { toHtml } from './plainText.ts';
import type { SourceFeed, SourceItem } from './types.ts';

interface FeedContext {
  feedUrl: string;
  baseUrl: string;
  author: string | null;
}

const GUID_NAMES = ['guid', 'id', 'atom:id'];
const BODY_NAMES = [
  ...['content:encoded', 'content', 'atom:content', 'xhtml:body', 'body', 'fulltext', 'yandex:full-text'],
  ...['description', 'summary', 'atom:summary', 'dc:description', 'itunes:summary', 'itunes:subtitle'],
];

function readPermalink(guid: XmlElement, baseUrl: string): string | null {
  if (getAttribute(guid, 'ispermalink').toLowerCase() === 'false') return null;
  const text = getText(guid);
  // Any opaque guid would resolve as a relative URL, so only a path from the root counts as one.
  return resolveHttpUrl(text, text.startsWith('/') ? baseUrl : null);
}

function readItem(item: XmlElement, feed: FeedContext): SourceItem {
  const baseUrl = getBaseUrl(item, feed.baseUrl);
  const resourceUri = getAttribute(item, 'rdf:about');
  const link =
    readPageLink(item, baseUrl) ??
    readFirst(item, GUID_NAMES, (guid) => readPermalink(guid, baseUrl)) ??
    resolveHttpUrl(resourceUri);
  const { attachments, imageUrl, description } = readMedia(item, baseUrl);
  const body = readFirst(item, BODY_NAMES, (element) => {
    const html = readBody(element);
    return html ? { html, baseUrl: getBaseUrl(element, baseUrl) } : null;
  });
  const videoLink = link && findChild(item, 'yt:videoid') ? renderVideoLink(link, imageUrl) : '';
  const html = videoLink + (body?.html ?? toHtml(description));
  const hasXmlBase = body !== null && body.baseUrl !== feed.feedUrl;
  return {
    guid: readFirst(item, GUID_NAMES, getText) ?? resourceUri,
    title: readTitle(item),
    link,
    author: readAuthor(item) ?? readAuthor(findChild(item, 'source')) ?? feed.author,
    publishedAt: readDate(item),
    imageUrl,
    contentHtml: appendAttachments(html || renderImage(imageUrl), attachments),
    // Without xml:base, a body's relative URLs were written for the article's own page.
    baseUrl: hasXmlBase ? body.baseUrl : (link ?? baseUrl),
  };
}

/** Collects items at any depth, since a missing end tag nests the following items inside an earlier element. */
function collectItems(parent: XmlElement, items: XmlElement[] = []): XmlElement[] {
  for (const child of parent.children) {
    const isItem = child.name === 'item' || child.name === 'entry';
    if (isItem && child.children.length > 0) items.push(child);
    if (!isItem || !child.isClosed) collectItems(child, items);
  }
  return items;
}

function readItems(document: XmlElement, feed: FeedContext, isTruncated: boolean): SourceItem[] {
  const elements = collectItems(document);
  assertItemCount(elements.length);
  const partial = isTruncated && !elements[elements.length - 1]?.isClosed ? elements.pop() : undefined;
  const items = elements.map((element) => readItem(element, feed));
  if (!partial) return items;

  const children = partial.children.filter((child) => child.isClosed || BODY_NAMES.includes(child.name));
  const item = readItem({ ...partial, children }, feed);
  // An item that lost its guid would get a second identity once it arrives complete.
  const hasIdentity = item.guid || (item.link && items.every(({ guid, link }) => !guid || guid === link));
  return hasIdentity ? [...items, item] : items;
}

function findFeedRoot(document: XmlElement): XmlElement {
  const root =
    findDescendant(document, ['rss', 'feed', 'rdf:rdf', 'channel']) ?? findChild(document, 'entry');
  // RDF has other uses, and a web page can contain a stray <feed> tag, so both need more evidence.
  const isUnambiguous = root && root.name !== 'rdf:rdf' && document.children.includes(root);
  if (root && (isUnambiguous || findDescendant(root, ['channel', 'item', 'entry']))) return root;
  const rootName = document.children[0]?.name.slice(0, 40);
  if (rootName === 'html') throw new FeedError('not_a_feed', 'The document is a web page, not a feed.');
  const cause = rootName ? `its root element is <${rootName}>` : 'it is neither XML nor JSON';
  throw new FeedError('not_a_feed', `The document is not a feed: ${cause}.`);
}

/** Reads RSS 0.9x, 1.0 and 2.0, and Atom 0.3 and 1.0. */
export function readXmlFeed(text: string, feedUrl: string): SourceFeed {
  const document = parseXml(repairXml(text));
  const root = findFeedRoot(document);
  const channel = findChild(root, 'channel');
  const baseUrl = getBaseUrl(channel, getBaseUrl(root, feedUrl));
  const header = channel ?? root;
  const context = { feedUrl, baseUrl, author: readAuthor(header) };

  return {
    title: root.name === 'entry' ? '' : readTitle(header),
    siteUrl: readPageLink(header, baseUrl),
    selfUrl: readRelatedLink(header, 'self', baseUrl),
    items: readItems(document, context, !root.isClosed && !header.isClosed),
  };
}
