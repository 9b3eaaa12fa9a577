import { FeedError } from '../errors.ts';
import { collapseWhitespace } from '../formats/plainText.ts';
import { assertDocumentSize, MAX_OPML_FEEDS, MAX_OPML_FOLDER_DEPTH } from '../limits.ts';
import { decodeFeedText } from '../text.ts';
import { hasExplicitScheme, normalizeInputUrl, resolveHttpUrl } from '../urls.ts';
import { getAttribute } from '../xml/content.ts';
import { findDescendant, parseXml, type XmlElement } from '../xml/document.ts';
import { repairXml } from '../xml/repair.ts';
import { repairAttributeQuotes } from './repair.ts';
import type { OpmlDocument, OpmlFolder } from './types.ts';

function readMustRead(outline: XmlElement): boolean | null {
  const value = getAttribute(outline, 'riffle:mustread');
  return value ? value === 'true' : null;
}

/** Returns the outline's feed address, which may be empty, or null when the outline is not a feed. */
function readAddress(outline: XmlElement): string | null {
  const address = getAttribute(outline, 'xmlurl');
  if (address) return address;
  if (outline.children.length > 0) return null;
  const hasFeedType = /^(?:rss|atom)$/i.test(getAttribute(outline, 'type'));
  if (hasFeedType) return getAttribute(outline, 'url');
  return ['xmlurl', 'htmlurl', 'url'].some((name) => name in outline.attributes) ? '' : null;
}

function toFeedUrl(address: string): string | null {
  // A complete address is kept as written, because sync services compare addresses as text.
  if (/^https?:\/\/[^\s/]+(?:\/|$)/.test(address)) return resolveHttpUrl(address) && address;
  if (!hasExplicitScheme(address) && !/\w\.\w/.test(address)) return null;
  try {
    return normalizeInputUrl(address);
  } catch {
    return null;
  }
}

/** Parses a subscription list. Throws a `FeedError`: `not_opml`, `incomplete_file`, `too_large` or `too_deep`. */
export function parseOpml(bytes: Uint8Array): OpmlDocument {
  assertDocumentSize(bytes);
  const xml = parseXml(repairAttributeQuotes(repairXml(decodeFeedText(bytes, null))));
  const root = findDescendant(xml, ['opml', 'outline']);
  if (!root) {
    throw new FeedError('not_opml', 'The document is not OPML: it has no <opml> or <outline> element.');
  }
  // Importing part of a list would look like success, and the missing feeds would go unnoticed.
  if (!root.isClosed && !findDescendant(xml, ['body'])?.isClosed) {
    throw new FeedError('incomplete_file', 'The OPML file is truncated: it ends before </body>.');
  }
  const feeds: OpmlDocument['feeds'] = [];
  const invalid: OpmlDocument['invalid'] = [];
  const folders = new Map<string, OpmlFolder>();

  function addFeed(outline: XmlElement, address: string, folder: string[]): void {
    if (feeds.length + invalid.length >= MAX_OPML_FEEDS) {
      throw new FeedError('too_large', `The file lists more than ${MAX_OPML_FEEDS} feeds.`);
    }
    const title = collapseWhitespace(getAttribute(outline, 'title') || getAttribute(outline, 'text'));
    const siteUrl = resolveHttpUrl(getAttribute(outline, 'htmlurl'));
    const url = toFeedUrl(address);
    if (url) feeds.push({ url, title, siteUrl, folder, mustRead: readMustRead(outline) });
    else invalid.push({ title, url: address });
  }

  function addFolder(outline: XmlElement, parentPath: string[]): string[] {
    const name = collapseWhitespace(getAttribute(outline, 'text') || getAttribute(outline, 'title'));
    if (!name) return parentPath;
    if (parentPath.length >= MAX_OPML_FOLDER_DEPTH) {
      throw new FeedError('too_deep', `Folders are nested more than ${MAX_OPML_FOLDER_DEPTH} levels deep.`);
    }
    if (folders.size >= MAX_OPML_FEEDS) {
      throw new FeedError('too_large', `The file lists more than ${MAX_OPML_FEEDS} folders.`);
    }
    const path = [...parentPath, name];
    const key = path.join('\n');
    folders.set(key, { path, isMustRead: readMustRead(outline) ?? folders.get(key)?.isMustRead ?? false });
    return path;
  }

  function visitElement(element: XmlElement, path: string[]): void {
    let childPath = path;
    if (element.name === 'outline') {
      const address = readAddress(element);
      if (address === null) childPath = addFolder(element, path);
      else addFeed(element, address, path);
    }
    for (const child of element.children) visitElement(child, childPath);
  }

  visitElement(xml, []);
  return { feeds, folders: Array.from(folders.values()), invalid };
}
