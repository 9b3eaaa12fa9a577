import { expect, test } from 'vitest';
import { findBlockingDomain, parseBlockedDomain } from './blockedDomains';

test.each([
  [' Example.COM ', 'example.com'],
  ['https://www.example.com:8443/a?b#c', 'example.com'],
  ['*.example.com', 'example.com'],
  ['example.com.', 'example.com'],
  ['blog.example.com/post', 'blog.example.com'],
  ['bücher.example', 'xn--bcher-kva.example'],
])('%j is stored as %s', (typed, expected) => {
  expect(parseBlockedDomain(typed)).toBe(expected);
});

test.each(['', 'com', 'not a site', 'a.example, b.example', 'ftp://example.com', '10.0.0.1'])(
  '%j names no site',
  (typed) => {
    expect(parseBlockedDomain(typed)).toBeNull();
  },
);

test('an entry covers its subdomains, and not a domain that only ends like it', () => {
  expect(findBlockingDomain('m.x.com', ['x.com'])).toBe('x.com');
  expect(findBlockingDomain('box.com', ['x.com'])).toBeUndefined();
});
