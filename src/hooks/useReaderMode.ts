import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleBody } from '@/db/readerArticles';
import type { ArticleSummary } from '@/domain/articles';
import type { ViewMode } from '@/domain/tree';
import { resolveViewMode } from '@/domain/viewModes';
import { describeError } from '@/locales/describeError';
import { showToast } from '@/stores/toastStore';
import { useGate } from './useGate';
import { extractArticleText, useArticleBody } from './useReaderArticle';
import { useRuntime } from './useRuntime';
import { useFeedViewMode, useSaveViewMode } from './useViewMode';

interface ArticleView {
  mode: ViewMode;
  /** `null` if the article has been deleted. */
  body: ArticleBody | null;
}

interface ReaderMode {
  /** `undefined` while loading. */
  mode: ViewMode | undefined;
  /** A mode that one article shows in place of its feed's. */
  override: { articleId: number; mode: ViewMode } | null;
  /** Shows `mode` and saves it to the feed. Text mode is saved only once there is text. */
  chooseMode(mode: ViewMode): void;
  /** Shows Article mode without saving it. */
  fallBackToArticle(articleId: number): void;
}

/** Returns what the article's page shows, or `undefined` while loading. */
export function useArticleView(article: ArticleSummary, modeOverride?: ViewMode): ArticleView | undefined {
  const body = useArticleBody(article.id);
  const savedMode = useFeedViewMode(article.feedId);
  const textAccess = useGate('textMode');
  if (body === undefined || savedMode === undefined) return undefined;

  const conditions = { hasUrl: article.url !== null, hasExtractedText: hasExtractedText(body), textAccess };
  return { body, mode: resolveViewMode(modeOverride ?? savedMode, conditions) };
}

function hasExtractedText(body: ArticleBody | null | undefined): boolean {
  return typeof body?.extractedHtml === 'string';
}

/** Holds the mode of the current article, and extracts its text when Text mode needs it. */
export function useReaderMode(article: ArticleSummary): ReaderMode {
  const { t } = useTranslation('reader');
  const { id: articleId, feedId, url } = article;
  const runtime = useRuntime();
  const textGate = useGate('textMode');
  const saveViewMode = useSaveViewMode();
  const [override, setOverride] = useState<ReaderMode['override']>(null);
  const modeOverride = override?.articleId === articleId ? override.mode : undefined;
  const view = useArticleView(article, modeOverride);
  const urlToExtract = view?.mode === 'text' && view.body?.extractedHtml === null ? url : null;

  const fallBackToArticle = useCallback((id: number) => setOverride({ articleId: id, mode: 'article' }), []);

  const handleExtracted = useEffectEvent(() => {
    if (modeOverride === 'text') saveViewMode({ feedId, viewMode: 'text' });
  });
  const handleExtractionError = useEffectEvent((error: unknown) => {
    showToast({ message: t('text.failed', { cause: describeError(error) }), tone: 'error' });
    fallBackToArticle(articleId);
  });

  useEffect(() => {
    if (urlToExtract === null) return;
    let isCurrent = true;
    extractArticleText(runtime, articleId, urlToExtract).then(
      () => isCurrent && handleExtracted(),
      (error: unknown) => isCurrent && handleExtractionError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, articleId, urlToExtract]);

  function chooseMode(mode: ViewMode): void {
    if (url === null && mode !== 'article') return showToast({ message: t('noLink') });
    const hasText = hasExtractedText(view?.body);
    if (resolveViewMode(mode, { hasUrl: true, hasExtractedText: hasText, textAccess: textGate }) !== mode) {
      return textGate.openPremium();
    }
    setOverride({ articleId, mode });
    if (mode !== 'text' || (hasText && textGate.canEdit)) saveViewMode({ feedId, viewMode: mode });
  }

  return { mode: view?.mode, override, chooseMode, fallBackToArticle };
}
