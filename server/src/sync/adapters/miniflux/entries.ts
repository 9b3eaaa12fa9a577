import { z } from 'zod';
import type {
  ArticlePage,
  ArticleQuery,
  IdList,
  IdSetName,
  PageRequest,
  ServiceArticle,
  StateChange,
} from '../../adapter.ts';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';
import { isImageType, isoTime, defaultToNull, optionalText, remoteId, text } from '../shared/fields.ts';
import { collectIds, collectIdsByOffset, toIdPage, toKeysetPage, toStateChange } from '../shared/paging.ts';

const CONTENT_PAGE_SIZE = 500;
const ID_PAGE_SIZE = 10_000;
/** Before 2.3.0, deleted entries stay listed with the status `removed`. */
const VISIBLE_STATUSES = ['unread', 'read'];

const entrySchema = z.object({
  id: z.int(),
  feed_id: remoteId,
  status: z.enum(['unread', 'read', 'removed']),
  starred: z.boolean(),
  title: text,
  url: optionalText,
  author: optionalText,
  content: text,
  published_at: defaultToNull(isoTime),
  created_at: isoTime,
  changed_at: isoTime,
  enclosures: defaultToNull(z.array(z.object({ url: optionalText, mime_type: optionalText }))),
});
const entriesSchema = z.object({ entries: z.array(entrySchema) });
const entryIdsSchema = z.object({ entry_ids: z.array(z.int()) });

type Entry = z.infer<typeof entrySchema>;

function toArticle(entry: Entry): ServiceArticle {
  return {
    id: String(entry.id),
    feedId: entry.feed_id,
    title: entry.title,
    url: entry.url,
    author: entry.author,
    contentHtml: entry.content,
    imageUrl: entry.enclosures?.find((enclosure) => isImageType(enclosure.mime_type))?.url ?? null,
    publishedAt: entry.published_at,
    isRead: entry.status !== 'unread',
    isStarred: entry.starred,
    sequence: entry.id,
    arrivedAt: entry.created_at,
  };
}

function toFilter(query: ArticleQuery): Params {
  switch (query.kind) {
    case 'unread':
      return { status: 'unread', feed_id: query.feedId };
    case 'starred':
      return { status: VISIBLE_STATUSES, starred: true };
    case 'read':
      return { status: 'read' };
    case 'new':
      return { status: VISIBLE_STATUSES, after_entry_id: query.afterSequence || undefined };
  }
}

/** Pages by id, because offsets shift when entries change. */
async function listEntries(
  http: ServiceHttp,
  filter: Params,
  limit: number,
  beforeId: string | null | undefined,
): Promise<Entry[]> {
  const query = { ...filter, order: 'id', direction: 'desc', limit, before_entry_id: beforeId };
  return (await http.read(entriesSchema, '/v1/entries', { query })).entries;
}

export async function listArticles(
  http: ServiceHttp,
  query: ArticleQuery,
  { token, size }: PageRequest,
): Promise<ArticlePage> {
  return toKeysetPage((await listEntries(http, toFilter(query), size, token)).map(toArticle), size);
}

export async function getArticle(http: ServiceHttp, id: string): Promise<ServiceArticle> {
  return toArticle(await http.read(entrySchema, `/v1/entries/${id}`));
}

export function listIds(http: ServiceHttp, kind: IdSetName, hasIdRoute: boolean): Promise<IdList> {
  if (!hasIdRoute) {
    return collectIds(async (token) =>
      toIdPage(await listArticles(http, { kind }, { token, size: CONTENT_PAGE_SIZE })),
    );
  }
  const filter = kind === 'unread' ? { status: 'unread' } : { starred: true };
  return collectIdsByOffset(ID_PAGE_SIZE, async (offset) => {
    const query = { ...filter, limit: ID_PAGE_SIZE, offset };
    return (await http.read(entryIdsSchema, '/v1/entries/ids', { query })).entry_ids.map(String);
  });
}

export async function listChanges(
  http: ServiceHttp,
  since: number,
  maxCount: number,
): Promise<StateChange[] | null> {
  const filter = { status: VISIBLE_STATUSES, changed_after: Math.floor(since / 1000) - 1 };
  const changes: StateChange[] = [];
  while (changes.length <= maxCount) {
    const entries = await listEntries(http, filter, CONTENT_PAGE_SIZE, changes.at(-1)?.id);
    changes.push(...entries.map((entry) => toStateChange(toArticle(entry), entry.changed_at)));
    if (entries.length < CONTENT_PAGE_SIZE) return changes;
  }
  return null;
}
