import {
  DIGEST_PATTERN,
  MAX_ARTICLE_IDS,
  SERVICES,
  type ArticlesRequest,
  type ArticlesResponse,
  type CompareRequest,
  type CompareResponse,
  type MarksRequest,
  type MarksResponse,
  type Operation,
  type OperationResponse,
  type PullRequest,
  type PullResponse,
} from '@riffle/contract';
import { errorBodySchema, httpUrl, tokenRefSchema } from '@riffle/contract/schemas';
import { array, boolean, lazy, number, object, string, type ObjectSchema, type ObjectShape } from 'yup';

/** Some services use a feed's URL as its id. */
const MAX_ID_LENGTH = 5000;
const MAX_NAME_LENGTH = 1000;
const MAX_MARK_IDS = Math.max(...Object.values(SERVICES).map(({ markBatchSize }) => markBatchSize));

const id = string().required().max(MAX_ID_LENGTH);
const ids = array(id).required();
const name = string().trim().required().max(MAX_NAME_LENGTH);
const flag = boolean().required();
const nullableText = string().defined().nullable();
const digest = string().required().matches(DIGEST_PATTERN, 'must be an id digest');
const folderRef = object({ id: nullableText, name });

const OPERATION_FIELDS: Record<Operation['kind'], ObjectShape> = {
  subscribe: { feedUrl: httpUrl, folder: folderRef.nullable().default(null) },
  unsubscribe: { feedId: id },
  renameFeed: { feedId: id, title: name },
  moveFeed: { feedId: id, folders: array(folderRef).required().max(100) },
  createFolder: { name, parentId: nullableText },
  renameFolder: { folderId: id, name },
  moveFolder: { folderId: id, parentId: nullableText },
  deleteFolder: { folderId: id },
  saveArticle: { url: httpUrl, title: string().defined() },
};
const operationSchemas = new Map(
  Object.entries(OPERATION_FIELDS).map(([kind, fields]) => [
    kind,
    object({ kind: string().required().oneOf([kind]), ...fields }),
  ]),
);
const unknownOperationSchema = object({ kind: string().required().oneOf(Object.keys(OPERATION_FIELDS)) });

export const pullRequestSchema: ObjectSchema<PullRequest> = tokenRefSchema.shape({
  cursor: nullableText,
  treeDigest: nullableText,
  priorityFeedIds: ids,
});

export const compareRequestSchema: ObjectSchema<CompareRequest> = tokenRefSchema.shape({
  unreadDigest: digest,
  starredDigest: digest,
  isFullCheck: flag,
});

export const articlesRequestSchema: ObjectSchema<ArticlesRequest> = tokenRefSchema.shape({
  ids: ids.max(MAX_ARTICLE_IDS),
});

export const marksRequestSchema: ObjectSchema<MarksRequest> = tokenRefSchema.shape({
  field: string()
    .required()
    .oneOf(['read', 'starred'] as const),
  value: flag,
  ids: ids.max(MAX_MARK_IDS),
});

export const operationRequestSchema = tokenRefSchema.shape({
  operation: lazy((operation) => operationSchemas.get(operation?.kind) ?? unknownOperationSchema).meta({
    oneOf: [...operationSchemas.values()],
  }),
});

const folders = array(object({ id, name, parentId: nullableText })).required();
const feed = object({ id, title: name, feedUrl: string().defined(), siteUrl: nullableText, folderIds: ids });
const articleState = object({ id, isRead: flag, isStarred: flag });
const articles = array(
  articleState.shape({
    feedId: id,
    title: string().defined(),
    url: nullableText,
    author: nullableText,
    contentHtml: string().defined(),
    imageUrl: nullableText,
    publishedAt: number().defined().nullable(),
  }),
).required();
const setDifference = object({
  buckets: array(object({ index: number().required(), ids })).required(),
  isComplete: flag,
  truncatedFeedIds: ids,
}).nullable();

export const pullResponseSchema: ObjectSchema<PullResponse> = object({
  tree: object({ folders, feeds: array(feed).required(), digest: string().required() }).nullable(),
  articles,
  states: array(articleState).required(),
  deletedIds: ids,
  needsFullCheck: flag,
  cursor: string().required(),
  hasMore: flag,
});

export const compareResponseSchema: ObjectSchema<CompareResponse> = object({
  unread: setDifference,
  starred: setDifference,
});

export const articlesResponseSchema: ObjectSchema<ArticlesResponse> = object({ articles });

export const marksResponseSchema: ObjectSchema<MarksResponse> = object({
  acceptedIds: ids,
  rejected: array(object({ id, reason: string().required() })).required(),
  failure: errorBodySchema.nullable(),
});

export const operationResponseSchema: ObjectSchema<OperationResponse> = object({
  feed: feed.nullable(),
  folders,
});
