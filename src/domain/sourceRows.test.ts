import { describe, expect, test } from 'vitest';

import { buildAccount, buildFeed, buildFolder } from '../../test/library/records';
import type { Failure } from './failures';
import type { Source } from './scope';
import { findAdjacentSource, listTreeRows, type SourcesLayout } from './sourceRows';
import { buildAccountBranches } from './sourceTree';
import type { Feed } from './tree';

const TIMEOUT: Failure = { code: 'timeout', message: 'Timed out.' };
const NESTED_FOLDERS = [buildFolder(1), buildFolder(2, { parentId: 1 })];

function listRows(feeds: Feed[], counts: Record<number, number>, layout: Partial<SourcesLayout> = {}) {
  const branches = buildAccountBranches([buildAccount()], { folders: NESTED_FOLDERS, feeds });
  return listTreeRows(branches, counts, { mode: 'all', collapsedKeys: [], ...layout });
}

describe('listTreeRows', () => {
  test('lists subfolders before feeds, with depths and subtree counts', () => {
    const feeds = [buildFeed(1), buildFeed(2, { folderIds: [1] }), buildFeed(3, { folderIds: [2] })];

    const rows = listRows(feeds, { 1: 1, 2: 10, 3: 100 });

    expect(rows.map(({ key, depth, unreadCount }) => [key, depth, unreadCount])).toEqual([
      ['account:1', 0, 111],
      ['folder:1', 0, 110],
      ['folder:2', 1, 100],
      ['folder:2/feed:3', 2, 100],
      ['folder:1/feed:2', 1, 10],
      ['account:1/feed:1', 0, 1],
    ]);
  });

  test('shows a feed in each of its folders, and counts it once', () => {
    const rows = listRows([buildFeed(1, { folderIds: [1, 2] })], { 1: 5 });

    expect(rows.map(({ unreadCount }) => unreadCount)).toEqual([5, 5, 5, 5, 5]);
  });

  test('summarises the hidden feeds of a collapsed folder', () => {
    const feeds = [buildFeed(1, { folderIds: [2], lastFailure: TIMEOUT })];

    expect(listRows(feeds, { 1: 3 }, { collapsedKeys: ['folder:1'] })).toMatchObject([
      { key: 'account:1' },
      { key: 'folder:1', isCollapsed: true, unreadCount: 3, failingCount: 1 },
    ]);
  });

  test('unread mode hides read feeds and their folders', () => {
    const rows = listRows([buildFeed(1, { folderIds: [2] }), buildFeed(2)], { 2: 1 }, { mode: 'unread' });

    expect(rows.map(({ key }) => key)).toEqual(['account:1', 'account:1/feed:2']);
  });

  test.each([{ lastFailure: TIMEOUT }, { lastSuccessAt: null }])(
    'unread mode keeps a feed with %j',
    (overrides) => {
      const rows = listRows([buildFeed(1, { folderIds: [2], ...overrides })], {}, { mode: 'unread' });

      expect(rows.at(-1)?.key).toBe('folder:2/feed:1');
    },
  );

  test('lists empty folders in all-articles mode only', () => {
    expect(listRows([], {})).toHaveLength(3);
    expect(listRows([], {}, { mode: 'unread' })).toHaveLength(1);
  });

  test('lists a read-later account as one row', () => {
    const branches = buildAccountBranches([buildAccount({ service: 'wallabag' })], {
      folders: [],
      feeds: [buildFeed(1)],
    });

    expect(listTreeRows(branches, { 1: 4 }, { mode: 'all', collapsedKeys: [] })).toMatchObject([
      { kind: 'account', unreadCount: 4 },
    ]);
  });
});

describe('findAdjacentSource', () => {
  const buildSources = (...ids: number[]): Source[] => ids.map((id) => ({ kind: 'feed', id }));

  test('skips hidden sources, also from a source that is hidden itself', () => {
    const sources = { allSources: buildSources(1, 2, 3, 4), visibleSources: buildSources(1, 4) };

    expect(findAdjacentSource({ kind: 'feed', id: 2 }, 1, sources)).toEqual({ kind: 'feed', id: 4 });
    expect(findAdjacentSource({ kind: 'feed', id: 3 }, -1, sources)).toEqual({ kind: 'feed', id: 1 });
  });

  test('ends instead of cycling through a feed that is listed twice', () => {
    const allSources = buildSources(1, 2, 1);

    expect(
      findAdjacentSource({ kind: 'feed', id: 2 }, 1, { allSources, visibleSources: allSources }),
    ).toBeNull();
  });
});
