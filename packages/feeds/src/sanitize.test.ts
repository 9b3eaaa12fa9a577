import { describe, expect, it } from 'vitest';
import { sanitizeHtml } from './sanitize.ts';

const BASE_URL = 'https://s.example/post';

describe('hostile markup', () => {
  it.each([
    ['a script', 'a<script>run()</script>b', 'ab'],
    ['an event handler', '<p onclick="run()" ONLOAD=run()>a</p>', '<p>a</p>'],
    ['a script URL', '<a href=" jav&#x09;ascript:run()">a</a>', '<a>a</a>'],
    ['an app link', '<a href="riffle://debug/reset-pending">a</a>', '<a>a</a>'],
    [
      'a data document',
      '<a href="data:text/html,x">a</a><img src="data:image/svg+xml;base64,AA">',
      '<a>a</a>',
    ],
    ['a form', '<form action="/"><input name="a"><button>Go</button>a</form>', '<div>a</div>'],
    [
      'styles',
      '<style>*{}</style><link rel="stylesheet" href="/a"><p class="b" style="top:0">a</p>',
      '<p>a</p>',
    ],
    ['page-level tags', '<base href="/x"><meta http-equiv="refresh" content="0"><body hidden>a', 'a'],
    [
      'an inline frame document',
      '<iframe srcdoc="<script>run()</script>" src="javascript:run()"></iframe>',
      '',
    ],
    ['SVG', '<svg onload="run()"><script>run()</script></svg>a', 'a'],
    ['a MathML link', '<math href="javascript:run()"><mi>x</mi></math>', '<math><mi>x</mi></math>'],
    ['end tags that leave the container', '</div></article><b>a', '<b>a</b>'],
    ['an attribute breakout', `<p title='"><script>'>a</p>`, '<p title="&quot;&gt;&lt;script&gt;">a</p>'],
    ['markup in a raw-text element', '<xmp><script></xmp>', '&lt;script&gt;'],
  ])('neutralizes %s', (_attack, html, expected) => {
    expect(sanitizeHtml(html, BASE_URL)).toBe(expected);
  });

  it('flattens excessive nesting and keeps the text', () => {
    expect(sanitizeHtml(`${'<div>'.repeat(5000)}a`, BASE_URL)).toBe(
      `${'<div>'.repeat(200)}a${'</div>'.repeat(200)}`,
    );
  });
});

describe('content', () => {
  it.each([
    ['resolves a relative link', '<a href="/a?b&c">a</a>', '<a href="https://s.example/a?b&amp;c">a</a>'],
    [
      'resolves a srcset whose URLs contain commas',
      '<img srcset="/w_1,a.png, /b.png 2x">',
      '<img src="https://s.example/w_1,a.png" srcset="https://s.example/w_1,a.png, https://s.example/b.png 2x">',
    ],
    [
      'shows a lazy image once',
      '<img src="/blank.gif" data-src="/a.png"><noscript><img src="/a.png"></noscript>',
      '<img src="https://s.example/a.png">',
    ],
    ['removes a tracking pixel', '<img src="/t.gif" width="1" height="1">', ''],
    [
      'keeps a footnote link in the article',
      '<a href="/post#fn:1">1</a><p id="fn:1">Note</p>',
      '<a href="#fn:1">1</a><p id="fn:1">Note</p>',
    ],
    [
      'sends a fragment without a target to the page',
      '<a href="#more">a</a>',
      '<a href="https://s.example/post#more">a</a>',
    ],
    [
      'replaces an embed with a link',
      '<iframe title="Talk" src="//www.youtube.com/embed/abc?rel=0"></iframe>',
      '<a href="https://www.youtube.com/watch?v=abc">Talk</a>',
    ],
    [
      'gives media controls instead of autoplay',
      '<audio autoplay src="/a.mp3"></audio>',
      '<audio src="https://s.example/a.mp3" controls preload="none"></audio>',
    ],
    [
      'keeps preformatted code',
      '<pre><code>a &lt; b\n  c</code></pre>',
      '<pre><code>a &lt; b\n  c</code></pre>',
    ],
  ])('%s', (_behavior, html, expected) => {
    expect(sanitizeHtml(html, BASE_URL)).toBe(expected);
  });
});
