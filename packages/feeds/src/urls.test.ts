import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getUrlKey, normalizeInputUrl, resolveHttpUrl } from './urls.ts';

describe('normalizeInputUrl', () => {
  it.each([
    ['  Site.Example \n', 'https://site.example/'],
    ['site.example:8080/feed#top', 'https://site.example:8080/feed'],
    ['feed://site.example/rss', 'https://site.example/rss'],
    ['feed:http://site.example/rss', 'http://site.example/rss'],
    ['feed://https//site.example/rss', 'https://site.example/rss'],
    ['\u200b<HTTP:// site.example/rss>', 'http://site.example/rss'],
  ])('converts %j to %j', (typed, expected) => {
    expect(normalizeInputUrl(typed)).toBe(expected);
  });

  it.each(['', 'two words', 'https://', 'javascript:void 0', 'file:///feed.xml', '/feed.xml'])(
    'rejects %j',
    (typed) => {
      expect(() => normalizeInputUrl(typed)).toThrow(expect.objectContaining({ code: 'invalid_url' }));
    },
  );
});

describe('getUrlKey', () => {
  it.each(['http://WWW.Site.example/feed/', 'https://site.example:443/feed#top'])('normalizes %s', (url) => {
    expect(getUrlKey(url)).toBe('site.example/feed');
  });

  it('keeps the port, the case of the path and the query', () => {
    expect(getUrlKey('https://site.example:8443/Feed/?tag=a')).toBe('site.example:8443/Feed?tag=a');
  });
});

it('resolves an absolute URL exactly as the URL parser does', () => {
  const piece = fc.constantFrom('/', 'a', '.', '..', '%2e', '?', '#', ' ', "'", 'é', '\\', '=', '@', ':');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const url = `https://site.example/${pieces.join('')}`;
      expect(resolveHttpUrl(url)).toBe(new URL(url).href);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
