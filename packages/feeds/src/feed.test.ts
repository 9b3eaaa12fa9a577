import { describe, expect, it } from 'vitest';
import { createRss, FEED_URL, parseDocument, parseRssItem, parseRssItems } from '../test/documents.ts';
import { looksLikeFeed } from './feed.ts';
import { MAX_ELEMENT_COUNT, MAX_ELEMENT_DEPTH, MAX_FEED_BYTES, MAX_FEED_ITEMS } from './limits.ts';

const DOCUMENTS = Object.entries({
  'RSS 2.0': `<rss version="2.0"><channel><title>Site</title><link>/</link><image><title>Logo</title></image>
    <item><title>Post</title><link>/post</link><author>desk@site.example (News Desk)</author>
    <pubDate>Tue, 05 Mar 2024 10:00:00 GMT</pubDate><description>&lt;p&gt;Body&lt;/p&gt;</description></item>
    </channel></rss>`,
  'RSS 1.0 without rdf:Seq': `<rdf:RDF xmlns="http://purl.org/rss/1.0/">
    <channel><title>Site</title><link>/</link></channel>
    <item rdf:about="https://site.example/post"><title>Post</title><dc:creator>News Desk</dc:creator>
    <dc:date>2024-03-05T10:00Z</dc:date><content:encoded><![CDATA[<p>Body</p>]]></content:encoded></item>
    </rdf:RDF>`,
  'Atom 1.0 with a prefix': `<a:feed xmlns:a="http://www.w3.org/2005/Atom"><a:title>Site</a:title>
    <a:link href="/"/><a:author><a:name>News Desk</a:name></a:author>
    <a:entry><a:title>Post</a:title><a:link href="/post"/><a:updated>2024-03-05T10:00:00Z</a:updated>
    <a:content type="xhtml"><x:p>Body</x:p></a:content></a:entry></a:feed>`,
  'Atom 0.3': `<feed version="0.3"><title>Site</title><link rel="alternate" href="/"/>
    <entry><title>Post</title><link rel="alternate" href="/post"/><author><name>News Desk</name></author>
    <issued>2024-03-05T11:00:00+01:00</issued>
    <content type="text/html" mode="escaped">&lt;p&gt;Body&lt;/p&gt;</content></entry></feed>`,
  'JSON Feed': JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'Site',
    home_page_url: '/',
    authors: [{ name: 'News Desk' }],
    items: [
      { id: 1, title: 'Post', url: '/post', date_published: '2024-03-05T10:00:00Z', content_text: 'Body' },
      null,
    ],
  }),
});

function parseTitles(document: string | Uint8Array, contentType?: string) {
  return parseDocument(document, contentType).items.map(({ title }) => title);
}

describe('formats', () => {
  it.each(DOCUMENTS)('reads %s', (_format, document) => {
    expect(parseDocument(document)).toMatchObject({
      title: 'Site',
      siteUrl: 'https://site.example/',
      items: [
        {
          title: 'Post',
          link: 'https://site.example/post',
          author: 'News Desk',
          publishedAt: Date.UTC(2024, 2, 5, 10),
          contentHtml: '<p>Body</p>',
        },
      ],
    });
  });

  it.each(DOCUMENTS)('recognizes %s whatever the content type', (_format, document) => {
    expect(looksLikeFeed(Buffer.from(document), 'text/html')).toBe(true);
  });

  it('does not recognize a login page served with a feed content type', () => {
    expect(looksLikeFeed(Buffer.from('<html><body>Sign in</body></html>'), 'application/rss+xml')).toBe(
      false,
    );
  });

  it('keeps the self link apart from the site link', () => {
    const feed = parseDocument('<rss><channel><atom:link rel="self" href="feed.xml"/></channel></rss>');
    expect(feed).toMatchObject({ selfUrl: FEED_URL, siteUrl: null });
  });
});

describe('encodings', () => {
  const document = `<?xml version="1.0" encoding="UTF-8"?>\n${createRss('<description>Café\n日本語</description>')}`;
  const gbkFeed = createRss('<title>\xd6\xd0\xce\xc4</title>');

  it.each([
    ['a UTF-8 BOM', Buffer.from(`\ufeff${document}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${document}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${document}`, 'utf16le').swap16()],
    ['CRLF', Buffer.from(document.replaceAll('\n', '\r\n'))],
  ])('gives the same result with %s', (_variant, bytes) => {
    expect(parseDocument(bytes)).toEqual(parseDocument(document));
  });

  it.each([
    ['the XML declaration', '<?xml version="1.0" encoding="GBK"?>', 'text/xml'],
    ['an XML declaration after blank lines', '\n\n<?xml version="1.0" encoding="gb2312"?>', undefined],
    ['the content type', '', 'text/xml; charset="gbk"'],
  ])('decodes GBK named by %s', (_source, prolog, contentType) => {
    expect(parseTitles(Buffer.from(prolog + gbkFeed, 'latin1'), contentType)).toEqual(['中文']);
  });

  it('ignores a meta charset inside an item', () => {
    const item = parseRssItem(
      '<description><![CDATA[<meta charset="koi8-r">]]></description><title>Café</title>',
    );
    expect(item.title).toBe('Café');
  });
});

describe('malformed documents', () => {
  const feed = createRss('<title>One</title>');

  it.each([
    ['a leading server warning', `<br /><b>Warning</b>: deprecated call<?xml version="1.0"?>${feed}`],
    ['trailing markup', `${feed}<script>track()</script>`],
    ['an HTML wrapper', `<html><body>${feed}</body></html>`],
    ['control characters', feed.replace('One', 'O\x00n\x1be')],
    ['a declared entity', `<!DOCTYPE rss [<!ENTITY first "One">]>${feed.replace('One', '&first;')}`],
  ])('reads a feed with %s', (_fault, document) => {
    expect(parseTitles(document)).toEqual(['One']);
  });

  it.each(['Fish & chips', 'I <3 feeds', 'x <y and z'])('keeps the unescaped title %j', (title) => {
    expect(parseRssItem(`<title>${title}</title><link>/post</link>`).title).toBe(title);
  });

  it('keeps unescaped query parameters that resemble entities', () => {
    expect(parseRssItem('<link>/?a=1&copy=2</link>').link).toBe('https://site.example/?a=1&copy=2');
  });

  it('keeps the items after a body that is cut inside a tag', () => {
    expect(parseRssItems('<description><img src="a</description>', '<title>Two</title>')).toHaveLength(2);
  });

  it('keeps the items after a missing end tag', () => {
    expect(parseTitles(createRss('<title>One</title><item><title>Two</title>'))).toEqual(['One', 'Two']);
  });

  it('does not expand nested or external entities', () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY a "x"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "other.txt">]>';
    expect(parseTitles(doctype + createRss('<title>&b;&c;</title>'))).toEqual(['&a;&a;&c;']);
  });

  it.each([
    ['drops a truncated item that lost its guid', '<guid>2', ['One']],
    ['keeps a truncated item whose guid is complete', '<guid>22</guid><description>Cut', ['One', 'Two']],
  ])('%s', (_behavior, ending, expected) => {
    const start = '<rss><channel><item><title>One</title><guid>11</guid></item><item><title>Two</title>';
    expect(parseTitles(start + ending)).toEqual(expected);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty body', ' \n', 'not_a_feed', 'empty'],
    ['a web page', '<html><body><feed>Posts</feed></body></html>', 'not_a_feed', 'web page'],
    ['other XML', '<urlset/>', 'not_a_feed', '<urlset>'],
    ['other JSON', '{"error": "gone"}', 'not_a_feed', 'JSON Feed'],
    ['truncated JSON', '{"items": [', 'not_a_feed', 'not valid JSON'],
    ['an oversized body', new Uint8Array(MAX_FEED_BYTES + 1), 'too_large', '20 MB'],
    [
      'too many items',
      JSON.stringify({ title: 'Site', items: Array(MAX_FEED_ITEMS + 1).fill({}) }),
      'too_large',
      'items',
    ],
    ['too many elements', createRss('<a/>'.repeat(MAX_ELEMENT_COUNT)), 'too_large', 'elements'],
    ['excessive nesting', createRss('<a>'.repeat(MAX_ELEMENT_DEPTH)), 'too_deep', '1000 levels'],
  ])('names the cause for %s', (_input, document, code, cause) => {
    expect(() => parseDocument(document)).toThrow(
      expect.objectContaining({ code, message: expect.stringContaining(cause) }),
    );
  });
});
