import { z } from 'zod';
import type { Adapter, IdList, IdSetName, Mark, Secret } from '../../adapter.ts';
import { createAuthError, createFormatError, hasErrorCode } from '../../serviceErrors.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { remoteId } from '../shared/fields.ts';
import { applyAction, readResource } from './api.ts';
import { getArticles, listArticles, listRecentReads } from './stories.ts';
import { createStoryIndex, type StoryIndex } from './storyIndex.ts';
import { createEditor, getTree } from './tree.ts';

const MAX_HASHES_PER_MARK = 100;
/** How long after publication NewsBlur is expected to have fetched a story. */
const MAX_FETCH_DELAY_MS = 86_400_000;
const DELETED_STORY_PATTERN = /not found|not find|removed from the feed/i;
const MARK_ACTIONS = {
  read: { true: 'mark_story_hashes_as_read', false: 'mark_story_hash_as_unread' },
  starred: { true: 'mark_story_hash_as_starred', false: 'mark_story_hash_as_unstarred' },
};

async function logIn(http: ServiceHttp, { username, password }: Secret): Promise<string> {
  const response = await http.send('/api/login', { form: { username, password } });
  if (http.parseBody(z.object({ code: z.number() }), response).code < 0)
    throw createAuthError(http.serviceName);
  const sessionId = /^newsblur_sessionid=([^;]+)/m.exec(
    response.headers['set-cookie']?.join('\n') ?? '',
  )?.[1];
  if (!sessionId) throw createFormatError(http.serviceName);
  return sessionId;
}

async function listIds(index: StoryIndex, set: IdSetName): Promise<IdList> {
  if (set === 'starred') return { ids: new Set((await index.getStarred()).keys()), isComplete: true };
  const { times, gaps, mutedFeedIds } = await index.getUnread();
  return {
    ids: new Set(times.keys()),
    isComplete: true,
    truncatedFeedIds: [...gaps.keys(), ...mutedFeedIds],
  };
}

async function applyMark(
  http: ServiceHttp,
  index: StoryIndex,
  { field, value }: Mark,
  ids: string[],
): Promise<void> {
  // Starring a story again would erase its tags, highlights and notes.
  const starred = field === 'starred' && value ? await index.getStarred() : undefined;
  const hashes = ids.filter((hash) => !starred?.has(hash));
  if (hashes.length === 0) return;
  try {
    await applyAction(http, MARK_ACTIONS[field][`${value}`], { story_hash: hashes });
  } catch (error) {
    if (!hasErrorCode(error, 'rejected') || !DELETED_STORY_PATTERN.test(error.message)) throw error;
  }
}

export const newsblurAdapter: Adapter = {
  pathSuffixPattern: /\/(?:api(?:\/login)?|reader\/feeds)$/,
  articleIdPattern: /^\d+:\w+$/,
  logIn,
  getAuthHeaders: ({ token }) => ({ cookie: `newsblur_sessionid=${token}` }),
  createClient: (http, { secret }) => {
    const index = createStoryIndex(http);
    return {
      getIdentity: async () => {
        const response = await readResource(http, z.object({ user_id: remoteId }), 'feeds');
        return { userId: response.user_id, username: secret.username ?? response.user_id };
      },
      getTree: () => getTree(http),
      listArticles: (query, page) => listArticles(http, index, query, page),
      getArticles: (hashes) => getArticles(http, index, hashes),
      listIds: (set) => listIds(index, set),
      changeFeed: {
        reportsEveryChange: false,
        overlapMs: MAX_FETCH_DELAY_MS,
        listChanges: (since) => listRecentReads(index, since),
      },
      // The other actions can refuse a story, and report it reliably only for a single hash.
      getMarkBatchSize: ({ field, value }) => (field === 'read' && value ? MAX_HASHES_PER_MARK : 1),
      applyMark: (mark, hashes) => applyMark(http, index, mark, hashes),
      editor: createEditor(http),
    };
  },
};
