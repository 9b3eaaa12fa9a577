import { expect, it } from 'vitest';
import { getSiteDomain } from './domains.ts';

it.each([
  ['https://www.news.example.co.uk/a', 'example.co.uk'],
  ['https://blog.site.example/', 'site.example'],
  ['https://one.github.io/', 'one.github.io'],
  ['https://one.blogspot.com/', 'one.blogspot.com'],
  ['https://one.substack.com/p/a', 'one.substack.com'],
  ['https://www.one.wordpress.com/', 'one.wordpress.com'],
  ['https://www.medium.com/a', 'medium.com'],
  ['http://127.0.0.1:8080/', null],
])('gives %s the site domain %s', (url, expected) => {
  expect(getSiteDomain(url)).toBe(expected);
});
