import { decodeHTMLStrict } from 'entities/decode';
import { escapeHtml, extractText } from '../html.ts';

/** A lone start tag is not evidence: titles such as "The <dialog> element" or "Vec<T>" are plain text. */
const MARKUP_EVIDENCE =
  /<\/(?:a|abbr|b|big|cite|code|del|div|em|font|h[1-6]|i|mark|p|s|small|span|strike|strong|sub|sup|tt|u)>|<br ?\/?>|<img\s+\w+=/i;

/** Replaces each run of whitespace and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\x00-\x1f]+/g, ' ').trim();
}

/** Converts a field that publishers fill with either plain text or HTML to one line of plain text. */
export function toPlainText(value: string): string {
  const text = value.replace(/^<!\[CDATA\[([^]*)\]\]>$/, '$1');
  return MARKUP_EVIDENCE.test(text) ? extractText(text) : collapseWhitespace(decodeHTMLStrict(text));
}

function linkUrls(text: string): string {
  return text
    .split(/(https?:\/\/[^\s<>"]*[\w/=#-])/)
    .map((part, index) =>
      index % 2 === 0 ? escapeHtml(part) : `<a href="${escapeHtml(part)}">${escapeHtml(part)}</a>`,
    )
    .join('');
}

/** Converts plain text to paragraphs, keeping line breaks and linking URLs. */
export function convertTextToHtml(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .split(/\n{2,}/)
    .filter((paragraph) => paragraph.trim())
    .map((paragraph) => `<p>${linkUrls(paragraph.trim()).replace(/\n/g, '<br>')}</p>`)
    .join('');
}

/** Converts a body that publishers fill with either plain text or HTML to HTML. */
export function toHtml(value: string): string {
  return MARKUP_EVIDENCE.test(value) ? value : convertTextToHtml(decodeHTMLStrict(value));
}

/** Reduces "address (Name)" and "Name <address>" to the name. */
export function toAuthorName(value: string): string | null {
  const text = toPlainText(value);
  return (/^[^\s@]+@\S+ \((.+)\)$/.exec(text)?.[1] ?? text.replace(/ [<(][^\s@]+@\S+[>)]$/, '')) || null;
}
