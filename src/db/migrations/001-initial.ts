export const INITIAL_SCHEMA: readonly string[] = [
  `create table accounts (
    id integer primary key autoincrement,
    service text not null,
    serverUrl text,
    username text not null,
    userId text not null,
    status text not null default 'ok',
    lastFailure text,
    lastSyncAt integer,
    pausedUntil integer,
    cursor text,
    treeDigest text,
    lastFullCheckAt integer
  )`,

  `create table pendingSignOuts (accountId integer primary key)`,
  `create trigger queueSignOut after delete on accounts when old.service != 'local' begin
    insert into pendingSignOuts values (old.id);
  end`,

  `create table folders (
    id integer primary key autoincrement,
    accountId integer not null references accounts on delete cascade,
    remoteId text,
    confirmed text not null,
    local text not null default '{}',
    isPresent integer not null default 0,
    name text not null,
    parentId integer,
    isMustRead integer not null default 0,
    unique (accountId, remoteId)
  )`,

  `create table feeds (
    id integer primary key autoincrement,
    accountId integer not null references accounts on delete cascade,
    remoteId text,
    confirmed text not null,
    local text not null default '{}',
    isPresent integer not null default 0,
    title text not null,
    folderIds text not null default '[]',
    feedUrl text not null,
    urlKey text not null,
    siteUrl text,
    viewMode text not null default 'article',
    postsPer30Days integer,
    mustReadOverride integer,
    mustReadFolderId integer,
    isMustRead integer generated always as (coalesce(mustReadOverride, mustReadFolderId is not null)),
    openCount integer not null default 0,
    lastSuccessAt integer,
    lastFailure text,
    pausedUntil integer,
    etag text,
    lastModified text,
    bodyHash text,
    unique (accountId, remoteId)
  )`,
  `create index feedsByUrlKey on feeds (urlKey)`,

  `create table articles (
    id integer primary key,
    accountId integer not null,
    feedId integer not null references feeds on delete cascade,
    publishedAt integer not null,
    arrivedAt integer not null,
    remoteHash integer not null,
    isRead integer not null,
    confirmedRead integer not null,
    readState integer not null default 0,
    readChangeId integer,
    readRevision integer not null default 0,
    unreadRevision integer not null default 0,
    isStarred integer not null,
    confirmedStarred integer not null,
    starState integer not null default 0,
    starChangeId integer,
    starRevision integer not null default 0
  )`,
  `create index articlesByFeed on articles (feedId, publishedAt)`,
  `create index articlesByRemoteHash on articles (remoteHash)`,
  `create index unreadArticles on articles (feedId, publishedAt, id, unreadRevision) where isRead = 0`,
  `create index returnedArticles on articles (unreadRevision) where unreadRevision > 0`,
  `create index starredArticles on articles (feedId, publishedAt) where isStarred = 1`,
  `create index articlesByReadChange on articles (readChangeId) where readChangeId is not null`,
  `create index articlesByStarChange on articles (starChangeId) where starChangeId is not null`,

  `create table articleDetails (
    articleId integer primary key references articles on delete cascade,
    remoteId text not null,
    title text not null,
    url text,
    author text,
    excerpt text not null,
    imageUrl text,
    contentHash integer not null
  )`,

  `create table articleBodies (
    articleId integer primary key references articles on delete cascade,
    baseUrl text,
    contentHtml text not null,
    extractedHtml text
  )`,

  `create table articleLinks (
    articleId integer not null references articles on delete cascade,
    url text not null,
    host text not null,
    domain text not null,
    primary key (articleId, url)
  ) without rowid`,

  // Without prefix indexes, the first letters of a search take a second among 50,000 articles.
  `create virtual table articleSearch using fts5 (text, content = '', contentless_delete = 1, prefix = '1 2 3')`,
  `create trigger deleteFromSearch after delete on articles begin
    delete from articleSearch where rowid = old.id;
  end`,

  `create table prunedArticles (
    feedId integer not null references feeds on delete cascade,
    remoteId text not null,
    primary key (feedId, remoteId)
  ) without rowid`,

  `create table resetReceipts (
    id integer primary key autoincrement,
    createdAt integer not null,
    counts text not null,
    restoredCount integer
  )`,

  `create table pendingChanges (
    id integer primary key autoincrement,
    accountId integer not null references accounts on delete cascade,
    kind text not null,
    payload text not null,
    targetKey text,
    createdAt integer not null,
    attempts integer not null default 0,
    nextAttemptAt integer,
    lastFailure text,
    isRejected integer not null default 0,
    receiptId integer references resetReceipts on delete cascade,
    baseline text
  )`,
  `create index changesByTarget on pendingChanges (targetKey)`,
  `create trigger releaseArticles after delete on pendingChanges when old.receiptId is not null begin
    update articles set readChangeId = null where readChangeId = old.id;
    update articles set starChangeId = null where starChangeId = old.id;
  end`,

  `create table bulkMarks (
    revision integer primary key,
    createdAt integer not null,
    scopeTitle text not null,
    selection text not null,
    articleCount integer not null,
    isUndone integer not null default 0
  )`,

  `create table savedSearches (
    id integer primary key autoincrement,
    query text not null collate nocase,
    source text not null,
    unique (query, source)
  )`,

  `create table revisionTimes (
    revision integer primary key,
    recordedAt integer not null
  )`,

  `create table counters (
    revision integer not null,
    lastArticleId integer not null,
    lastIndexedArticleId integer not null
  )`,
  `insert into counters values (0, 0, 0)`,
];
