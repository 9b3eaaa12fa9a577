import { describe, expect, it } from 'vitest';
import { MAX_OPML_FEEDS, MAX_OPML_FOLDER_DEPTH } from './limits.ts';
import { parseOpml, serializeOpml } from './opml.ts';

const FEED_URL = 'https://a.example/feed';
const FEED = `<outline text="A" xmlUrl="${FEED_URL}"/>`;

function parseOutlines(outlines: string) {
  return parseOpml(Buffer.from(`<opml version="2.0"><body>${outlines}</body></opml>`));
}

describe('parseOpml', () => {
  it('gives each feed its folder path', () => {
    const { feeds } = parseOutlines(
      `<outline text="News"><outline title="Local">${FEED}</outline></outline>${FEED}`,
    );
    expect(feeds.map(({ folder }) => folder)).toEqual([['News', 'Local'], []]);
  });

  it.each([
    `<OUTLINE XMLURL=' ${FEED_URL} '/>`,
    `<outline type="rss" url="${FEED_URL}"/>`,
    '<outline xmlUrl="feed://a.example/feed"/>',
    '<outline xmlUrl="a.example/feed"/>',
  ])('reads the address of %s', (outline) => {
    expect(parseOutlines(outline).feeds[0].url).toBe(FEED_URL);
  });

  it('reports outlines with an unusable address', () => {
    expect(
      parseOutlines('<outline text="Mail" xmlUrl="newsletter:1:a"/><outline text="Blank" type="rss"/>'),
    ).toEqual({
      feeds: [],
      folders: [],
      invalid: [
        { title: 'Mail', url: 'newsletter:1:a' },
        { title: 'Blank', url: '' },
      ],
    });
  });

  it.each(['Q&A', 'The "best" blog', 'By <a href="/a" rel="b">us</a>'])(
    'reads the unescaped title %s',
    (title) => {
      const { feeds } = parseOutlines(`<outline text="${title}" xmlUrl="${FEED_URL}"/>`);
      expect(feeds).toMatchObject([{ title, url: FEED_URL }]);
    },
  );

  it('refuses a document that is not OPML', () => {
    expect(() => parseOpml(Buffer.from('<html><body/></html>'))).toThrow(
      expect.objectContaining({ code: 'not_opml' }),
    );
  });

  it('refuses a truncated file', () => {
    expect(() => parseOpml(Buffer.from(`<opml><body>${FEED}<outl`))).toThrow(
      expect.objectContaining({ code: 'incomplete_file' }),
    );
  });

  it('accepts the maximum number of feeds', () => {
    expect(parseOutlines(FEED.repeat(MAX_OPML_FEEDS)).feeds).toHaveLength(MAX_OPML_FEEDS);
  });

  it.each([
    ['too_large', FEED.repeat(MAX_OPML_FEEDS + 1)],
    ['too_deep', '<outline text="F">'.repeat(MAX_OPML_FOLDER_DEPTH + 1)],
  ])('throws %s past the limit', (code, outlines) => {
    expect(() => parseOutlines(outlines)).toThrow(expect.objectContaining({ code }));
  });
});

describe('serializeOpml', () => {
  const document = {
    feeds: [
      {
        url: `${FEED_URL}?a=1&b=2`,
        title: '"Café" <b> &amp;',
        siteUrl: 'https://a.example/',
        folder: ['R&D', '日本'],
        mustRead: false,
      },
      { url: 'https://b.example/', title: 'B', siteUrl: null, folder: ['R&D'], mustRead: null },
      { url: 'https://c.example/', title: 'C', siteUrl: null, folder: [], mustRead: true },
    ],
    folders: [
      { path: ['R&D'], isMustRead: true },
      { path: ['R&D', '日本'], isMustRead: false },
      { path: ['Empty'], isMustRead: false },
    ],
    invalid: [],
  };
  const text = serializeOpml(document, 'Feeds');

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${text}`)],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['CRLF', Buffer.from(text.replaceAll('\n', '\r\n'))],
  ])('round-trips folders and Must Read when saved as %s', (_variant, bytes) => {
    expect(parseOpml(bytes)).toEqual(document);
  });
});
