import type { Feed, Folder } from '../account.ts';
import { findUserByBearer, findUserByPassword, findUserByToken } from '../authentication.ts';
import { OAuthServer } from '../oauth.ts';
import { Reply, requireFound, type Protocol, type Routes, type UserRequest } from '../protocol.ts';
import { INOREADER, type Dialect } from './googleReaderDialects.ts';
import { createItemRoutes, getUserPrefix } from './googleReaderItems.ts';

const BAD_REQUEST = new Reply(400, 'Bad Request!');
/** A label on articles, which `tag/list` mixes with the folders. */
const ARTICLE_TAG_NAME = 'To quote';

function parseLabel(streamId: string | null): string {
  return streamId?.replace(/^user\/[^/]+\/label\//, '') ?? '';
}

function requireFolder({ account, form }: UserRequest): Folder {
  return requireFound(account.findFolder(parseLabel(form.get('s'))), BAD_REQUEST);
}

function editLabels(dialect: Dialect, { account, form }: UserRequest, feed: Feed): void {
  const addedIds = form.has('a') ? [account.ensureFolder(parseLabel(form.get('a'))).id] : [];
  const removedId = account.findFolder(parseLabel(form.get('r')))?.id;
  const keptIds = dialect.hasOneFolderPerFeed ? [] : feed.folderIds.filter((id) => id !== removedId);
  account.fileFeed(feed, [...keptIds, ...addedIds]);
}

function listTags(dialect: Dialect, { user, account }: UserRequest): object[] {
  const prefix = getUserPrefix(dialect, user);
  const folders = account.folders
    .filter((folder) => dialect.defaultFolderName || account.listFeedsIn(folder).length > 0)
    .map(({ name }) => ({ name, type: 'folder' }));
  const articleTags = dialect.hasOnlyFolderTags ? [] : [{ name: ARTICLE_TAG_NAME, type: 'tag' }];
  const labels = [...folders, ...articleTags].map(({ name, type }) => ({
    id: `${prefix}/label/${name}`,
    type: dialect.hasTypedTags ? type : undefined,
  }));
  return [{ id: `${prefix}/state/com.google/starred` }, ...labels];
}

function createRoutes(dialect: Dialect): Routes {
  const api = `${dialect.apiPath}/reader/api/0`;
  return {
    ...createItemRoutes(dialect, api),
    [`GET ${api}/token`]: ({ user }) => `${user.username.padEnd(57, 'Z')}\n`,
    [`GET ${api}/user-info`]: ({ user }) => ({
      userId: dialect.formatUserId?.(user.id) ?? user.username,
      userName: user.username,
    }),
    [`GET ${api}/tag/list`]: (request) => ({ tags: listTags(dialect, request) }),
    [`GET ${api}/subscription/list`]: ({ user, account }) => ({
      subscriptions: account.feeds
        .filter(({ isHidden }) => !isHidden)
        .map((feed) => ({
          id: dialect.ids.formatFeedId(feed),
          title: dialect.encodeTitle(feed.title),
          url: feed.feedUrl,
          htmlUrl: feed.siteUrl,
          'frss:priority': feed.isShownSeparately ? 'feed' : undefined,
          categories: account
            .listFoldersOf(feed)
            .map(({ name }) => ({ id: `${getUserPrefix(dialect, user)}/label/${name}`, label: name })),
        })),
    }),
    [`POST ${api}/subscription/quickadd`]: ({ account, form, beginWrite, loadFeed }) => {
      beginWrite();
      const feedUrl = form.get('quickadd') ?? '';
      if (account.feeds.some((feed) => feed.feedUrl === feedUrl)) {
        return { numResults: 0, error: `Already subscribed! ${feedUrl}` };
      }
      const seed = loadFeed(feedUrl);
      if (!seed) return { numResults: 0, error: `A feed could not be found at \`${feedUrl}\`` };
      return { numResults: 1, query: feedUrl, streamId: dialect.ids.formatFeedId(account.addFeed(seed)) };
    },
    [`POST ${api}/subscription/edit`]: (request) => {
      const { account, form } = request;
      request.beginWrite();
      const match = account.feeds.find((candidate) => dialect.ids.formatFeedId(candidate) === form.get('s'));
      const feed = requireFound(match, BAD_REQUEST);
      if (form.get('ac') === 'unsubscribe') account.deleteFeed(feed);
      if (form.has('a') || form.has('r')) editLabels(dialect, request, feed);
      feed.title = form.get('t') ?? feed.title;
      return 'OK';
    },
    [`POST ${api}/rename-tag`]: (request) => {
      request.beginWrite();
      const folder = requireFolder(request);
      if (folder.name !== dialect.defaultFolderName) folder.name = parseLabel(request.form.get('dest'));
      return 'OK';
    },
    [`POST ${api}/disable-tag`]: (request) => {
      request.beginWrite();
      const folder = requireFolder(request);
      if (folder.name !== dialect.defaultFolderName) request.account.deleteFolder(folder, 'keep');
      return 'OK';
    },
  };
}

export function createGoogleReader(dialect: Dialect): Protocol {
  return {
    ...dialect,
    authenticate: (request) =>
      findUserByToken(request, /^GoogleLogin auth=(.+)$/.exec(request.getHeader('authorization'))?.[1]) ??
      findUserByPassword(request, request.form.get('Email'), request.form.get('Passwd')),
    routes: {
      ...createRoutes(dialect),
      [`POST ${dialect.apiPath}/accounts/ClientLogin`]: ({ user }) =>
        `SID=unused\nLSID=null\nAuth=${user.openSession()}\n`,
    },
  };
}

export function createInoreader(): Protocol {
  const oauth = new OAuthServer();
  return {
    ...INOREADER,
    authenticate: (request) => findUserByBearer(request) ?? oauth.findUser(request),
    publicRoutes: oauth.createConsentRoutes('Inoreader', '/oauth2/auth'),
    routes: {
      ...createRoutes(INOREADER),
      'POST /oauth2/token': (request) => ({
        ...oauth.issueAccessToken(request, request.user),
        refresh_token: oauth.rotateRefreshToken(request, request.user),
        expires_in: 3600,
      }),
    },
  };
}
