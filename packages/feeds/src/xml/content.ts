import { decodeHTMLStrict } from 'entities/decode';
import { resolveHttpUrl } from '../urls.ts';
import type { XmlElement } from './document.ts';

const CDATA_START = '<![CDATA[';

type Transform = (text: string) => string;

const keepText: Transform = (text) => text;

/** Removes comments and unwraps CDATA sections, transforming the text outside and inside them. */
export function mapSections(xml: string, mapMarkup: Transform, mapCdata: Transform = keepText): string {
  let output = '';
  let position = 0;
  for (let start = xml.indexOf('<!'); start >= 0; start = xml.indexOf('<!', Math.max(position, start + 2))) {
    const isCdata = xml.startsWith(CDATA_START, start);
    if (!isCdata && !xml.startsWith('<!--', start)) continue;
    const terminatorIndex = xml.indexOf(isCdata ? ']]>' : '-->', start);
    const end = terminatorIndex < 0 ? xml.length : terminatorIndex;
    output += mapMarkup(xml.slice(position, start));
    if (isCdata) output += mapCdata(xml.slice(start + CDATA_START.length, end));
    position = end + 3;
  }
  return output + mapMarkup(xml.slice(position));
}

/** Returns the decoded content. HTML entities are accepted, and unescaped child markup is kept as text. */
export function getText(element: XmlElement | undefined): string {
  return element ? mapSections(element.innerXml, decodeHTMLStrict).trim() : '';
}

/** Returns the content as HTML, whether the publisher escaped it, wrapped it in CDATA or inlined it. */
export function getHtml(element: XmlElement | undefined): string {
  return element?.children.length ? mapSections(element.innerXml, keepText).trim() : getText(element);
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  const value = element?.attributes[name];
  return value ? decodeHTMLStrict(value).trim() : '';
}

/** Applies the element's `xml:base` to the base URL that it inherits. */
export function getBaseUrl(element: XmlElement | undefined, inheritedBaseUrl: string): string {
  return resolveHttpUrl(getAttribute(element, 'xml:base'), inheritedBaseUrl) ?? inheritedBaseUrl;
}

/** Returns the first truthy result of `read` over the children called `names`, in the order of `names`. */
export function readFirst<Value>(
  parent: XmlElement | undefined,
  names: string[],
  read: (child: XmlElement) => Value | null,
): Value | null {
  for (const name of names) {
    for (const child of parent?.children ?? []) {
      const value = child.name === name ? read(child) : null;
      if (value) return value;
    }
  }
  return null;
}
