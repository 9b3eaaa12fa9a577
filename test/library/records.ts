import type { Account } from '@/domain/accounts';
import type { Feed, Folder } from '@/domain/tree';

// Plain records for tests of pure rules. By default they belong to account 1, and were synced at `NOW`.

export const NOW = Date.UTC(2027, 0, 8, 12);

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 1,
    service: 'feedbin',
    serverUrl: null,
    username: 'reader',
    userId: 'reader',
    status: 'ok',
    lastFailure: null,
    lastSyncAt: NOW,
    pausedUntil: null,
    cursor: null,
    treeDigest: null,
    lastFullCheckAt: NOW,
    ...overrides,
  };
}

export function buildFolder(id: number, overrides: Partial<Folder> = {}): Folder {
  return {
    id,
    accountId: 1,
    name: `Folder ${id}`,
    parentId: null,
    isMustRead: false,
    isLocalOnly: false,
    ...overrides,
  };
}

export function buildFeed(id: number, overrides: Partial<Feed> = {}): Feed {
  return {
    id,
    accountId: 1,
    title: `Feed ${id}`,
    folderIds: [],
    feedUrl: `https://site-${id}.example/feed`,
    siteUrl: null,
    viewMode: 'article',
    postsPer30Days: null,
    isMustRead: false,
    mustReadOverride: null,
    mustReadFolderId: null,
    isLocalOnly: false,
    lastSuccessAt: NOW,
    lastFailure: null,
    ...overrides,
  };
}
