import { decodeHTMLAttribute } from 'entities/decode';

export type Attributes = Record<string, string | undefined>;

/**
 * Pattern source for the rest of a tag after its name. Every delimiter is optional, so a match never
 * fails or backtracks, and unclosed input takes linear time.
 */
export const TAG_REMAINDER = `[^>=]*(?:=\\s*(?:"[^"]*"?|'[^']*'?)?[^>=]*){0,200}>?`;

/** Pattern source, following "<", for a comment or an element whose content is not text. Has one group. */
export const NON_TEXT_CONTENT = `!--[^]*?(?:-->|$)|(script|style)(?=[\\s>])(?:[^<>]*/>|[^]*?(?:</\\1[^>]*>?|$))`;

const ATTRIBUTE = /([^\s"'<>/=]+)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|([^\s>]*)))?/g;

/** Parses the text after a tag's name. Names are lower-cased, and the first of repeated attributes wins. */
export function parseAttributes(source: string): Attributes {
  const attributes: Attributes = {};
  ATTRIBUTE.lastIndex = 0;
  for (let match = ATTRIBUTE.exec(source); match; match = ATTRIBUTE.exec(source)) {
    const value = match[2] ?? match[3] ?? match[4] ?? '';
    attributes[(match[1] ?? '').toLowerCase()] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
  }
  return attributes;
}
