import { Parser } from 'htmlparser2';
import { FeedError } from '../errors.ts';
import { MAX_ELEMENT_COUNT, MAX_ELEMENT_DEPTH } from '../limits.ts';
import type { Attributes } from '../markup/tags.ts';
import { NameResolver } from './namespaces.ts';

export interface XmlElement {
  /** Lower case, with the conventional prefix of its namespace. */
  name: string;
  /** Names are lower case; values are not entity-decoded. */
  attributes: Attributes;
  children: XmlElement[];
  /** The source text between the element's tags. */
  innerXml: string;
  /** False when the element has no end tag of its own, as at the end of a truncated document. */
  isClosed: boolean;
}

/** Parses possibly malformed XML and returns a nameless element whose children are the top-level elements. */
export function parseXml(source: string): XmlElement {
  const document: XmlElement = { name: '', attributes: {}, children: [], innerXml: source, isClosed: true };
  const openElements: { element: XmlElement; contentStart: number }[] = [];
  const names = new NameResolver();
  let elementCount = 0;
  const parser: Parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        if (openElements.length >= MAX_ELEMENT_DEPTH) {
          throw new FeedError('too_deep', `Elements are nested more than ${MAX_ELEMENT_DEPTH} levels deep.`);
        }
        elementCount += 1;
        if (elementCount > MAX_ELEMENT_COUNT) {
          throw new FeedError('too_large', `The document has more than ${MAX_ELEMENT_COUNT} elements.`);
        }
        const name = names.resolveName(qualifiedName, attributes);
        const element: XmlElement = { name, attributes, children: [], innerXml: '', isClosed: false };
        (openElements[openElements.length - 1]?.element ?? document).children.push(element);
        openElements.push({ element, contentStart: parser.endIndex + 1 });
      },
      onclosetag(_name, isImplied) {
        const open = openElements.pop();
        if (!open) return;
        open.element.innerXml = source.slice(open.contentStart, parser.startIndex);
        open.element.isClosed = !isImplied || source[open.contentStart - 2] === '/';
      },
    },
    // Entities are decoded on demand, which lets the tokenizer skip over text.
    { xmlMode: true, decodeEntities: false, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.end(source);
  return document;
}

export function getChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Returns the shallowest descendant that has one of `names`. */
export function findDescendant(parent: XmlElement, names: string[]): XmlElement | undefined {
  for (let level = parent.children; level.length > 0; level = level.flatMap((element) => element.children)) {
    const match = level.find((element) => names.includes(element.name));
    if (match) return match;
  }
  return undefined;
}
