// RSS and Atom feeds borrow each other's elements freely, so each field has one reader for both formats.
import { escapeHtml, extractText } from '../html.ts';
import { resolveHttpUrl } from '../urls.ts';
import { getAttribute, getBaseUrl, getHtml, getText, mapSections, readFirst } from '../xml/content.ts';
import { findChild, type XmlElement } from '../xml/document.ts';
import { parseDate } from './dates.ts';
import { collapseWhitespace, convertTextToHtml, toAuthorName, toHtml, toPlainText } from './plainText.ts';

const TITLE_NAMES = ['title', 'dc:title', 'atom:title'];
const AUTHOR_NAMES = ['dc:creator', 'author', 'atom:author', 'itunes:author'];
const DATE_NAMES = [
  ...[
    'pubdate',
    'published',
    'atom:published',
    'issued',
    'dc:date',
    'dcterms:issued',
    'created',
    'dcterms:created',
  ],
  ...['updated', 'atom:updated', 'modified', 'dcterms:modified', 'prism:publicationdate', 'date'],
];

function readXhtml(element: XmlElement): string {
  return mapSections(element.innerXml, (markup) => markup.replace(/<(\/?)\w+:/g, '<$1'), escapeHtml).trim();
}

/** Returns the HTML of an RSS body element or an Atom text construct. */
export function readBody(element: XmlElement): string {
  const type = getAttribute(element, 'type').toLowerCase();
  const hasMarkup = element.children.length > 0;
  if (hasMarkup && (type.includes('xhtml') || element.name === 'xhtml:body')) return readXhtml(element);
  if (hasMarkup || type.includes('html')) return getHtml(element);
  if (type === 'text' || type === 'text/plain') return convertTextToHtml(getText(element));
  // Atom encodes inline content of these media types as Base64.
  if (/^(?:image|audio|video|application)\//.test(type)) return '';
  const isHtmlByDefault = element.name === 'description' || element.name === 'content:encoded';
  const text = getText(element);
  const hasPlainParagraphs = !text.includes('<') && text.includes('\n\n');
  return isHtmlByDefault && !hasPlainParagraphs ? text : toHtml(text);
}

function readTitleText(element: XmlElement): string {
  const type = getAttribute(element, 'type').toLowerCase();
  if (type.includes('xhtml')) return extractText(readBody(element));
  return type === 'text' ? collapseWhitespace(getText(element)) : toPlainText(getText(element));
}

export function readTitle(parent: XmlElement): string {
  return readFirst(parent, TITLE_NAMES, readTitleText) ?? '';
}

export function readAuthor(parent: XmlElement | undefined): string | null {
  return readFirst(parent, AUTHOR_NAMES, (author) =>
    toAuthorName(
      getText(findChild(author, 'name') ?? findChild(author, 'atom:name') ?? author.children[0] ?? author),
    ),
  );
}

export function readDate(item: XmlElement): number | null {
  return readFirst(item, DATE_NAMES, (element) => parseDate(getText(element)));
}

function getRelation(link: XmlElement): string {
  return getAttribute(link, 'rel').toLowerCase() || 'alternate';
}

/** Returns the URL of the first Atom-style link with the relation `rel`, preferring an HTML target. */
export function readRelatedLink(parent: XmlElement, rel: string, baseUrl: string): string | null {
  let fallbackUrl: string | null = null;
  for (const link of parent.children) {
    if (link.name !== 'link' && link.name !== 'atom:link') continue;
    if (getRelation(link) !== rel) continue;
    const url = resolveHttpUrl(getAttribute(link, 'href'), getBaseUrl(link, baseUrl));
    if (url && (getAttribute(link, 'type') || 'html').includes('html')) return url;
    fallbackUrl ??= url;
  }
  return fallbackUrl;
}

/** Returns the URL of the web page of a feed or item. */
export function readPageLink(parent: XmlElement, baseUrl: string): string | null {
  return (
    readFirst(parent, ['link'], (link) =>
      link.attributes.href || link.children.length > 0 || getRelation(link) !== 'alternate'
        ? null
        : resolveHttpUrl(getText(link), getBaseUrl(link, baseUrl)),
    ) ?? readRelatedLink(parent, 'alternate', baseUrl)
  );
}
