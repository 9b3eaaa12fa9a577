import { describe, expect, it } from 'vitest';
import { escapeHtml, extractText, summarizeHtml } from './html.ts';

const BASE_URL = 'https://site.example/post/';

describe('extractText', () => {
  it.each([
    ['separates blocks', '<p>One</p><p>Two<br>Three</p>', 'One Two Three'],
    ['joins inline elements', 'un<em>believ</em>able', 'unbelievable'],
    ['decodes entities once', 'caf&eacute; &amp;lt;', 'café &lt;'],
    ['skips scripts, styles and comments', 'a<script>1<2</script><style>p{}</style><!-- > -->b', 'ab'],
    ['skips ">" inside an attribute', '<img alt="a > b">text', 'text'],
    ['keeps a comparison', '1 < 2 > 0', '1 < 2 > 0'],
  ])('%s', (_behavior, html, expected) => {
    expect(extractText(html)).toBe(expected);
  });
});

describe('summarizeHtml', () => {
  it('ends a long excerpt at a word boundary', () => {
    expect(summarizeHtml('<p>word</p>'.repeat(500), BASE_URL).excerpt).toBe(`${'word '.repeat(47)}word…`);
  });

  it('does not split a surrogate pair', () => {
    expect(summarizeHtml('🌊'.repeat(500), BASE_URL).excerpt).toMatch(/^🌊+…$/u);
  });

  it('finds text that follows a long run of markup', () => {
    expect(summarizeHtml(`<img src="${'a'.repeat(9000)}">Text`, BASE_URL).excerpt).toBe('Text');
  });

  it.each([
    '<img src="/t.gif" width="1" height="1">',
    '<img src="https://pixel.wp.com/b.gif">',
    '<img src="/emoji/wave.png">',
    '<!-- <img src="/old.png"> -->',
  ])('skips %s when choosing the image', (html) => {
    expect(summarizeHtml(`${html}<IMG SRC=a.png>`, BASE_URL).imageUrl).toBe(`${BASE_URL}a.png`);
  });

  it('returns distinct absolute web links without fragments', () => {
    const html = `<a href="/a?x=1&amp;y=2#one"><a href='/a?x=1&y=2#two'><a href="#note"><a href="mailto:a@b.example">`;
    expect(summarizeHtml(html, BASE_URL).links).toEqual(['https://site.example/a?x=1&y=2']);
  });
});

it('escapes markup and both kinds of quote', () => {
  expect(escapeHtml(`<a b="c">'&`)).toBe('&lt;a b=&quot;c&quot;&gt;&#39;&amp;');
});
