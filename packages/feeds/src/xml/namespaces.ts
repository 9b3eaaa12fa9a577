import type { Attributes } from '../markup/tags.ts';

/** Keys are namespace URIs in lower case, without scheme, "www." and trailing "/" or "#". */
const CANONICAL_PREFIXES = new Map([
  ['w3.org/2005/atom', 'atom'],
  ['purl.org/atom/ns', 'atom'],
  ['w3.org/1999/02/22-rdf-syntax-ns', 'rdf'],
  ['purl.org/rss/1.0', ''],
  ['purl.org/rss/1.0/modules/content', 'content'],
  ['purl.org/dc/elements/1.1', 'dc'],
  ['purl.org/dc/terms', 'dcterms'],
  ['search.yahoo.com/mrss', 'media'],
  ['itunes.com/dtds/podcast-1.0.dtd', 'itunes'],
]);

function getCanonicalPrefix(uri = ''): string | undefined {
  return CANONICAL_PREFIXES.get(
    uri
      .trim()
      .toLowerCase()
      .replace(/^https?:\/\/(?:www\.)?|[/#]$/g, ''),
  );
}

/**
 * Maps a document's own prefixes to the conventional ones. Declarations apply to the rest of the document
 * and undeclared prefixes are kept, since feeds often misplace or omit declarations.
 */
export class NameResolver {
  private readonly prefixes = new Map<string, string>();
  private format: 'atom' | 'rss' | null = null;

  /** Returns the canonical element name. Atom elements have the `atom:` prefix only inside RSS. */
  resolveName(qualifiedName: string, attributes: Attributes): string {
    for (const attribute in attributes) {
      const declared = attribute.startsWith('xmlns:') ? getCanonicalPrefix(attributes[attribute]) : undefined;
      if (declared !== undefined) this.prefixes.set(attribute.slice('xmlns:'.length), declared);
    }
    const colonIndex = qualifiedName.indexOf(':');
    const localName = qualifiedName.slice(colonIndex + 1);
    if (localName === 'rss' || localName === 'rdf' || localName === 'channel') this.format ??= 'rss';
    if (localName === 'feed' || localName === 'entry') this.format ??= 'atom';
    if (colonIndex < 0) return localName;

    const sourcePrefix = qualifiedName.slice(0, colonIndex);
    const prefix = this.prefixes.get(sourcePrefix) ?? sourcePrefix;
    return prefix === '' || prefix === this.format ? localName : `${prefix}:${localName}`;
  }
}
