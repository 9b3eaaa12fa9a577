const ILLEGAL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
const CDATA = /<!\[CDATA\[[^]*?(?:\]\]>|$)/.source;
const STRAY_LESS_THAN = /<(?![A-Za-z_/!?\s])/.source;
const FIELD_WITH_MARKUP = /<(title|description|content:encoded)>[^<]*<(?![/!])[^]*?(?:<\/(?:\1|item)>|$)/
  .source;
const UNTERMINATED_TAG = /<(?![!?]|\/?[A-Za-z][^<>"]*(?:"[^<"]*"[^<>"]*){0,50}>)/.source;
const SUSPECT_MARKUP = new RegExp(`${STRAY_LESS_THAN}|${FIELD_WITH_MARKUP}`);
const CDATA_OR_SUSPECT_MARKUP = new RegExp(`${CDATA}|${SUSPECT_MARKUP.source}`, 'g');
const CDATA_OR_UNTERMINATED_TAG = new RegExp(`${CDATA}|${UNTERMINATED_TAG}`, 'g');
/** Only short literal values are expanded: no nesting, no external entities and bounded growth. */
const ENTITY_DECLARATION = /<!ENTITY\s+([\w.-]+)\s+(?:"([^"<]{0,200})"|'([^'<]{0,200})')\s*>/g;
const MAX_PROLOG_LENGTH = 64 * 1024;
const MAX_ENTITY_EXPANSIONS = 100_000;

export function removeIllegalCharacters(text: string): string {
  return text.replace(ILLEGAL_CHARACTERS, '');
}

function expandDeclaredEntities(source: string): string {
  const prolog = source.slice(0, Math.min(source.search(/<[A-Za-z]|$/), MAX_PROLOG_LENGTH));
  const values = new Map(
    Array.from(prolog.matchAll(ENTITY_DECLARATION), (match) => [`&${match[1]};`, match[2] ?? match[3]]),
  );
  if (values.size === 0) return source;
  let expansionCount = 0;
  return source.replace(/&(?!amp;|lt;|gt;|quot;|apos;)[\w.-]+;/g, (reference) =>
    expansionCount++ < MAX_ENTITY_EXPANSIONS ? (values.get(reference) ?? reference) : reference,
  );
}

/** An unterminated tag or quote in unescaped text would otherwise consume the elements that follow it. */
function escapeUnterminatedTags(markup: string): string {
  if (markup.startsWith('<!')) return markup;
  return markup.replace(CDATA_OR_UNTERMINATED_TAG, (match) => (match === '<' ? '&lt;' : match));
}

/** Normalizes line ends, expands declared entities and escapes each "<" that cannot start a tag. */
export function repairXml(source: string): string {
  const normalized = source.includes('\r') ? source.replace(/\r\n?/g, '\n') : source;
  const expanded = expandDeclaredEntities(removeIllegalCharacters(normalized));
  return SUSPECT_MARKUP.test(expanded)
    ? expanded.replace(CDATA_OR_SUSPECT_MARKUP, escapeUnterminatedTags)
    : expanded;
}
