import { useEffect, useRef } from 'react';
import { getArticleSummary } from '@/db/articleLists';
import {
  findArticle,
  getArticleBody,
  recordOpening,
  saveExtractedHtml,
  type ArticleBody,
  type ArticleReference,
} from '@/db/readerArticles';
import type { ArticleSummary } from '@/domain/articles';
import { FailureError, OFFLINE_FAILURE } from '@/domain/failures';
import { runAfterPaint } from '@/services/afterPaint';
import { showErrorToast } from '@/services/errorToast';
import { getReadingArticleId } from '@/stores/uiStore';
import { scheduleLibraryRefresh } from './libraryRefresh';
import { queryClient } from './queryClient';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime, type Runtime } from './useRuntime';

/** Returns `undefined` while loading or without a `reference`, and `null` if the library lacks the article. */
export function useLinkedArticle(reference: ArticleReference | null): ArticleSummary | null | undefined {
  return useLibraryQuery({
    queryKey: ['linkedArticle', reference],
    // The sync at launch may still bring the article.
    topics: ['articles'],
    enabled: reference !== null,
    gcTime: 0,
    read: (db) => findArticle(db, reference ?? {}),
  }).data;
}

/** Returns `article` with its present read, starred and Must Read state. */
export function useLiveArticle(article: ArticleSummary): ArticleSummary {
  const { data } = useLibraryQuery({
    queryKey: ['article', article.id],
    topics: ['articles', 'tree'],
    gcTime: 0,
    read: (db) => getArticleSummary(db, article.id),
  });
  return data ?? article;
}

/** Returns `undefined` while loading. It has no topics, so that a sync never replaces text being read. */
export function useArticleBody(articleId: number): ArticleBody | null | undefined {
  return useLibraryQuery({
    queryKey: ['articleBody', articleId],
    topics: [],
    gcTime: 0,
    read: (db) => getArticleBody(db, articleId),
  }).data;
}

/** Has the backend extract the page at `url`, and stores the result on the article. */
export async function extractArticleText(runtime: Runtime, articleId: number, url: string): Promise<void> {
  if (!runtime.isOnline()) throw new FailureError(OFFLINE_FAILURE);
  const { html } = await runtime.api.extractPage(url);
  await saveExtractedHtml(runtime.db, articleId, html);
  void queryClient.invalidateQueries({ queryKey: ['articleBody', articleId] });
}

async function markOpened({ db, engine, getTime }: Runtime, articleId: number): Promise<void> {
  if (!(await recordOpening(db, articleId, getTime()))) return;
  await queryClient.invalidateQueries({ queryKey: ['article', articleId] });
  // Throttled, so that a run of steps does not recount the library for each one.
  scheduleLibraryRefresh(['articles', 'queue']);
  await engine.syncAllAccounts('edit');
}

/** Records each article shown, after its paint. The one resumed after a relaunch was recorded before it. */
export function useOpeningRecord(articleId: number): void {
  const recordedIdRef = useRef(getReadingArticleId());
  const runtime = useRuntime();

  useEffect(() => {
    if (recordedIdRef.current === articleId) return;
    recordedIdRef.current = articleId;
    runAfterPaint(() => markOpened(runtime, articleId).catch(showErrorToast));
  }, [articleId, runtime]);
}
