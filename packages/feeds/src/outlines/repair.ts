const HTML_START_TAG = /<(?!outline|opml)[a-z]\w*(?:\s+[\w-]+="[^"<>]*"){1,20}\s*\/?>/gi;
/** The value ends at the first quote that another attribute or the end of the tag follows. */
const PROSE_ATTRIBUTE =
  /(\s(?:text|title|description)=")(.*?)("(?=\s*(?:[\w:.-]+\s*=\s*["']|\/?>|xmlUrl))|$)/gim;

function escapeQuotes(text: string): string {
  return text.replace(/"/g, '&quot;');
}

/** Escapes the quotes that some exporters leave unescaped in attributes. Well-formed outlines are unchanged. */
export function repairAttributeQuotes(source: string): string {
  return source
    .replace(HTML_START_TAG, escapeQuotes)
    .replace(PROSE_ATTRIBUTE, (match, start: string, value: string, end: string) =>
      end ? start + escapeQuotes(value) + end : match,
    );
}
