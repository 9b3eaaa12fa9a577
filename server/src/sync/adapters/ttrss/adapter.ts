import { z } from 'zod';
import type {
  Adapter,
  ArticlePage,
  ArticleQuery,
  IdList,
  IdSetName,
  Mark,
  PageRequest,
  ServiceArticle,
} from '../../adapter.ts';
import { identifyByUsername } from '../shared/authentication.ts';
import {
  isImageType,
  defaultToNull,
  numeric,
  NUMERIC_ID_PATTERN,
  optionalText,
  remoteId,
  secondsTime,
  text,
} from '../shared/fields.ts';
import { collectIdsByOffset, parseNumericToken } from '../shared/paging.ts';
import { createCallApi, type CallApi } from './api.ts';
import { createEditor, getTree } from './tree.ts';

const MAX_PAGE_SIZE = 200;
const MAX_IDS_PER_MARK = 200;
const VIRTUAL_FEED_ID = { all: -4, starred: -1, archived: 0 };
const UPDATE_FIELD = { starred: 0, unread: 2 };

const articlesSchema = z.array(
  z
    .object({
      id: numeric,
      feed_id: numeric.nullable(),
      title: text,
      link: optionalText,
      author: optionalText,
      content: text,
      unread: z.boolean(),
      marked: z.boolean(),
      updated: secondsTime,
      flavor_image: optionalText,
      attachments: defaultToNull(
        z.array(z.object({ content_url: optionalText, content_type: optionalText })),
      ),
    })
    .transform((headline): ServiceArticle => {
      const attachedImage = headline.attachments?.find((attachment) => isImageType(attachment.content_type));
      return {
        id: String(headline.id),
        feedId: String(headline.feed_id ?? VIRTUAL_FEED_ID.archived),
        title: headline.title,
        url: headline.link,
        author: headline.author,
        contentHtml: headline.content,
        imageUrl: attachedImage?.content_url ?? headline.flavor_image,
        publishedAt: headline.updated || null,
        isRead: !headline.unread,
        isStarred: headline.marked,
        sequence: headline.id,
        arrivedAt: headline.updated,
      };
    }),
);
const headlineIdsSchema = z.array(z.object({ id: remoteId }));

/** The default order is by score, and no order is by id. */
function toFilter(query: ArticleQuery): object {
  const everything = { feed_id: VIRTUAL_FEED_ID.all, view_mode: 'all_articles', order_by: 'feed_dates' };
  switch (query.kind) {
    case 'unread':
      return { ...everything, feed_id: Number(query.feedId ?? VIRTUAL_FEED_ID.all), view_mode: 'unread' };
    case 'starred':
      return { ...everything, feed_id: VIRTUAL_FEED_ID.starred };
    case 'read':
      return everything;
    case 'new':
      return { ...everything, since_id: query.afterSequence };
  }
}

async function listArticles(callApi: CallApi, query: ArticleQuery, page: PageRequest): Promise<ArticlePage> {
  const skip = parseNumericToken(page.token);
  const limit = Math.min(page.size, MAX_PAGE_SIZE);
  const input = { ...toFilter(query), skip, limit, show_content: true, include_attachments: true };
  const articles = await callApi(articlesSchema, 'getHeadlines', input);
  return { articles, nextToken: articles.length < limit ? null : String(skip + limit) };
}

/** Sorts by title, which has the fewest ties. The database orders tied rows differently from page to page. */
function listIds(callApi: CallApi, kind: IdSetName): Promise<IdList> {
  return collectIdsByOffset(MAX_PAGE_SIZE, async (skip) => {
    const input = { ...toFilter({ kind }), order_by: 'title', skip, limit: MAX_PAGE_SIZE };
    return (await callApi(headlineIdsSchema, 'getHeadlines', input)).map(({ id }) => id);
  });
}

async function applyMark(callApi: CallApi, { field, value }: Mark, ids: string[]): Promise<void> {
  const change =
    field === 'read'
      ? { field: UPDATE_FIELD.unread, mode: Number(!value) }
      : { field: UPDATE_FIELD.starred, mode: Number(value) };
  await callApi(z.object({ status: z.literal('OK') }), 'updateArticle', {
    ...change,
    article_ids: ids.join(','),
  });
}

export const ttrssAdapter: Adapter = {
  pathSuffixPattern: /\/(?:api(?:\/index\.php)?|index\.php|prefs\.php)$/,
  articleIdPattern: NUMERIC_ID_PATTERN,
  hasExpiringLogin: true,
  logIn: async (http, { username, password }) => {
    const loginSchema = z.object({ session_id: z.string().min(1) });
    return (await createCallApi(http)(loginSchema, 'login', { user: username, password })).session_id;
  },
  getAuthHeaders: () => ({}),
  createClient: (http, { secret }) => {
    const callApi = createCallApi(http, secret.token);
    return {
      getIdentity: async () => {
        await callApi(z.object({ level: numeric }), 'getApiLevel');
        return identifyByUsername(secret);
      },
      getTree: () => getTree(callApi),
      listArticles: (query, page) => listArticles(callApi, query, page),
      getArticles: (ids) => callApi(articlesSchema, 'getArticle', { article_id: ids.join(',') }),
      listIds: (set) => listIds(callApi, set),
      getMarkBatchSize: () => MAX_IDS_PER_MARK,
      applyMark: (mark, ids) => applyMark(callApi, mark, ids),
      editor: createEditor(callApi),
    };
  },
};
