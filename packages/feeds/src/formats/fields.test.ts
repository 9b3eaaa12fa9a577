import { describe, expect, it } from 'vitest';
import { parseAtomEntry, parseDocument, parseRssItem } from '../../test/documents.ts';

describe('titles', () => {
  it.each([
    ['<title>It&amp;#8217;s here</title>', 'It’s here'],
    ['<title><![CDATA[A <em>bold</em> plan]]></title>', 'A bold plan'],
    ['<title>The &lt;dialog&gt; element</title>', 'The <dialog> element'],
    ['<title type="text">Use &lt;b&gt;x&lt;/b&gt;</title>', 'Use <b>x</b>'],
    ['<title type="xhtml"><div>A <b>&lt;b&gt;</b> tag</div></title>', 'A <b> tag'],
    ['<title>\n Two&nbsp;\n lines </title>', 'Two lines'],
    ['<media:title>Photo</media:title><summary>Untitled</summary>', ''],
  ])('reads %j as %j', (entry, expected) => {
    expect(parseAtomEntry(entry).title).toBe(expected);
  });
});

describe('links', () => {
  it.each([
    ['<link>post</link>', 'https://site.example/blog/post'],
    ['<guid>/post</guid>', 'https://site.example/post'],
    [
      '<link rel="replies" href="/c"/><link type="text/plain" href="/t"/><link href="/a"/>',
      'https://site.example/a',
    ],
    ['<guid isPermaLink="false">https://site.example/?p=1</guid>', null],
    ['<guid>1234</guid>', null],
    ['<link>javascript:void 0</link>', null],
  ])('reads %j as %j', (item, expected) => {
    expect(parseRssItem(item).link).toBe(expected);
  });

  it('resolves against nested xml:base attributes', () => {
    const feed =
      '<feed xml:base="https://cdn.example/a/"><entry xml:base="b/"><link href="c"/></entry></feed>';
    expect(parseDocument(feed).items[0].link).toBe('https://cdn.example/a/b/c');
  });
});

describe('bodies', () => {
  it('prefers the full content to the description', () => {
    expect(
      parseRssItem('<description>Short</description><content:encoded>Full</content:encoded>').contentHtml,
    ).toBe('Full');
  });

  it('escapes plain-text content and keeps its line breaks', () => {
    expect(parseAtomEntry('<content type="text">a &lt;b&gt;\nc</content>').contentHtml).toBe(
      '<p>a &lt;b&gt;<br>c</p>',
    );
  });

  it('uses the item link as the base URL', () => {
    expect(parseRssItem('<link>/2024/post/</link>').baseUrl).toBe('https://site.example/2024/post/');
  });

  it('prefers the xml:base of the content to the item link', () => {
    expect(parseAtomEntry('<link href="/post"/><content xml:base="/files/">x</content>').baseUrl).toBe(
      'https://site.example/files/',
    );
  });
});

describe('dates', () => {
  it('prefers the publication date to the update date', () => {
    expect(parseAtomEntry('<updated>2024-05-01</updated><published>2024-01-01</published>').publishedAt).toBe(
      Date.UTC(2024, 0, 1),
    );
  });
});

describe('media', () => {
  it.each([
    '<media:thumbnail url="/a.jpg"/>',
    '<media:content url="/a.jpg"/>',
    '<itunes:image href="/a.jpg"/>',
    '<enclosure url="/a.jpg" type="image/jpeg"/>',
  ])('finds the image in %s', (item) => {
    expect(parseRssItem(item).imageUrl).toBe('https://site.example/a.jpg');
  });

  it('links the audio of a podcast episode after its notes', () => {
    const { contentHtml } = parseRssItem(
      '<itunes:summary>Notes</itunes:summary><enclosure url="/1.mp3" type="audio/mpeg"/>',
    );
    expect(contentHtml).toMatch(/^<p>Notes<\/p>.*<a href="https:\/\/site.example\/1.mp3">1.mp3<\/a>/);
  });

  it('builds the body of a YouTube entry from its thumbnail, link and description', () => {
    const { contentHtml } = parseAtomEntry(`<yt:videoId>v</yt:videoId><link href="/watch"/>
      <media:group><media:thumbnail url="/v.jpg"/><media:description>About</media:description></media:group>`);
    expect(contentHtml).toBe(
      '<p><a href="https://site.example/watch"><img src="https://site.example/v.jpg" alt=""><br>site.example/watch</a></p><p>About</p>',
    );
  });
});
