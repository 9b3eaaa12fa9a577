const NON_ASCII = /[^\u0000-\u007f]/;
const ACCENTS = /[\u0300-\u036f]/g;
const STROKED_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };
/** Thai, kana, Han and Hangul: scripts that join words, or words and particles, without spaces. */
const UNSPACED_CHARACTERS = /[\u0e01-\u0e2e\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/g;
/** The suffixes of `C++` and `F#`, which the tokenizer would drop as punctuation. */
const NAME_SUFFIXES = /(?:\+\+|#)(?<=[a-z](?:\+\+|#))(?!\w)/gi;
/** Private-use characters, which the tokenizer treats as letters. */
const SUFFIX_TOKENS: Record<string, string> = { '++': ' \ue000 ', '#': ' \ue001 ' };
const TOKEN_CHARACTER = /[\p{L}\p{N}]/u;

/** Prepares text for SQLite's `unicode61` tokenizer. Indexed text and queries both pass through it. */
export function normalizeSearchText(text: string): string {
  const withSuffixes = text.replace(NAME_SUFFIXES, (suffix) => SUFFIX_TOKENS[suffix] ?? suffix);
  if (!NON_ASCII.test(text)) return withSuffixes;
  return withSuffixes
    .toLowerCase()
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[øłđıß]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .replace(UNSPACED_CHARACTERS, ' $& ');
}

/** Builds an FTS5 query that needs every word of `query`, the last as a prefix. No word is an operator. */
export function buildMatchExpression(query: string): string {
  const phrases = query
    .split(/[\s\u0000]+/)
    .filter((word) => TOKEN_CHARACTER.test(word))
    .map((word) => `"${normalizeSearchText(word).replaceAll('"', '""')}"`);
  return phrases.length === 0 ? '""' : `${phrases.join(' ')}*`;
}
