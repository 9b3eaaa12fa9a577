import { Readability } from '@mozilla/readability';
import type { ExtractResponse } from '@riffle/contract';
import type { FetchedDocument } from '@riffle/feeds/discovery';
import { extractText } from '@riffle/feeds/html';
import { sanitizeHtml } from '@riffle/feeds/sanitize';
import { decodeText } from '@riffle/feeds/text';
import { resolveHttpUrl } from '@riffle/feeds/urls';
import { parseHTML } from 'linkedom';
import { parse, serialize } from 'parse5';

const BLOCK_END_TAG = /<\/(?:p|h[1-6]|li|pre|blockquote|figure|tr|div)>/;

/** Returns the main content of `page`, or `null` if it has no text. Piscina calls the default export. */
export default function extractArticle(page: FetchedDocument): ExtractResponse | null {
  // linkedom does not repair markup, so parse5 first builds the tree that a browser would.
  const repairedHtml = serialize(parse(decodeText(page.bytes, page.contentType)));
  const { document } = parseHTML(repairedHtml);

  const baseUrl =
    resolveHttpUrl(document.querySelector('base[href]')?.getAttribute('href'), page.url) ?? page.url;
  const base = document.createElement('base');
  base.setAttribute('href', baseUrl);
  document.head.prepend(base);

  // Readability would discard the root for a class such as "has-sidebar", and then return the whole page.
  document.documentElement.removeAttribute('class');
  const article = new Readability(document).parse();
  const html = sanitizeHtml(article?.content ?? '', baseUrl);
  const text = html.split(BLOCK_END_TAG).map(extractText).filter(Boolean).join('\n\n');
  return text ? { title: article?.title ?? '', text, html } : null;
}
