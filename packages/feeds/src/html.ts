// These functions run on every new article, on an engine without a JIT. They scan with native regular
// expressions rather than a parser, and their output is never used as markup.
import { decodeHTML } from 'entities/decode';
import { getImageUrl, isDeclaredWithin, isTrackingPixel } from './markup/images.ts';
import { NON_TEXT_CONTENT, parseAttributes, TAG_REMAINDER } from './markup/tags.ts';
import { resolveHttpUrl } from './urls.ts';

export interface HtmlSummary {
  excerpt: string;
  imageUrl: string | null;
  /** Distinct absolute http(s) URLs without fragments, in document order. */
  links: string[];
}

const MAX_EXCERPT_LENGTH = 240;
const MAX_ICON_PIXELS = 48;
const DECORATION_URL = /\/(?:emoji|smilies)\/|gravatar\.com\/avatar/;
const INLINE_TAG_NAMES = 'a|abbr|b|cite|code|del|em|font|i|ins|kbd|mark|q|s|small|span|strong|sub|sup|u|wbr';

const NON_TEXT_OR_INLINE_TAG = new RegExp(
  `<(?:${NON_TEXT_CONTENT}|/?(?:${INLINE_TAG_NAMES})(?=[\\s/>])${TAG_REMAINDER})`,
  'gi',
);
const ANY_TAG = new RegExp(`<[a-zA-Z/!?]${TAG_REMAINDER}`, 'g');
const LINK_OR_IMAGE_TAG = new RegExp(`<(?:${NON_TEXT_CONTENT}|(a|img)\\s(${TAG_REMAINDER}))`, 'gi');
const ESCAPED_CHARACTERS: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Escapes `text` for element content or a quoted attribute value. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ESCAPED_CHARACTERS[character] ?? character);
}

/** Returns the visible text of `html` on one line. */
export function extractText(html: string): string {
  const text = html.replace(NON_TEXT_OR_INLINE_TAG, '').replace(ANY_TAG, ' ');
  return decodeHTML(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

function createExcerpt(html: string): string {
  // Converts a growing prefix, so a long article costs no more than a short one. The margin keeps an
  // entity or tag that the prefix cuts in two out of the excerpt.
  const requiredLength = MAX_EXCERPT_LENGTH + 40;
  let prefixLength = 2 * requiredLength;
  let text = extractText(html.slice(0, prefixLength));
  while (text.length < requiredLength && prefixLength < html.length) {
    prefixLength *= 3;
    text = extractText(html.slice(0, prefixLength));
  }
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  const wordEnd = text.lastIndexOf(' ', MAX_EXCERPT_LENGTH - 1);
  const end = wordEnd > MAX_EXCERPT_LENGTH / 2 ? wordEnd : MAX_EXCERPT_LENGTH - 1;
  const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
  return `${text.slice(0, splitsSurrogatePair ? end - 1 : end)}…`;
}

function getPreviewImageUrl(attributeSource: string, baseUrl: string): string | null {
  const attributes = parseAttributes(attributeSource);
  const url = getImageUrl(attributes, baseUrl);
  if (!url || isTrackingPixel(attributes, url)) return null;
  return isDeclaredWithin(attributes, MAX_ICON_PIXELS) || DECORATION_URL.test(url) ? null : url;
}

function getLinkUrl(attributeSource: string, baseUrl: string): string | null {
  return resolveHttpUrl(parseAttributes(attributeSource).href?.split('#', 1)[0], baseUrl);
}

/** Extracts what article lists and Hot Links need from unsanitized `html`. */
export function summarizeHtml(html: string, baseUrl: string): HtmlSummary {
  const links = new Set<string>();
  let imageUrl: string | null = null;
  LINK_OR_IMAGE_TAG.lastIndex = 0;
  for (let match = LINK_OR_IMAGE_TAG.exec(html); match; match = LINK_OR_IMAGE_TAG.exec(html)) {
    const tagName = match[2]?.toLowerCase();
    const attributeSource = match[3] ?? '';
    if (tagName === 'img') imageUrl ??= getPreviewImageUrl(attributeSource, baseUrl);
    const link = tagName === 'a' ? getLinkUrl(attributeSource, baseUrl) : null;
    if (link) links.add(link);
  }
  return { excerpt: createExcerpt(html), imageUrl, links: Array.from(links) };
}
