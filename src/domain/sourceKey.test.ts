import { expect, test } from 'vitest';
import type { Source } from './scope';
import { getSourceKey, parseSourceKey } from './sourceKey';

test.each<Source>([
  { kind: 'mustRead' },
  { kind: 'folder', id: 3 },
  { kind: 'hotDomain', domain: 'a.example' },
])('a source of kind $kind survives a round trip', (source) => {
  expect(parseSourceKey(getSourceKey(source))).toEqual(source);
});

test.each(['', 'feed', 'feed:x', 'feed:-1', 'hotDomain:', 'starred'])('%j is malformed', (key) => {
  expect(parseSourceKey(key)).toBeNull();
});
