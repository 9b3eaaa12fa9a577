import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleBody } from '@/db/readerArticles';
import type { ArticleSummary } from '@/domain/articles';
import type { ScrollMetrics } from '@/domain/readerGestures';
import type { ViewMode } from '@/domain/tree';
import { useLiveArticle } from '@/hooks/useReaderArticle';
import { useArticleView } from '@/hooks/useReaderMode';
import type { ScrollTracker } from '@/hooks/useReaderScroll';
import { EmptyState } from '../primitives/EmptyState';
import { ArticleFrame } from './ArticleFrame';
import { ArticleSkeleton } from './ArticleSkeleton';
import { renderArticleMarkup } from './document/articleMarkup';
import { WebPage } from './WebPage';

interface ArticlePageProps {
  article: ArticleSummary;
  /** False for a neighbour, which must not load its web page. */
  isActive: boolean;
  hasEntranceAnimation: boolean;
  modeOverride: ViewMode | undefined;
  /** The document's style sheet; `undefined` while its font loads. */
  styles: string | undefined;
  scrollTracker: ScrollTracker;
  onShowArticleMode(articleId: number): void;
}

function PageContent({
  article,
  body,
  mode,
  isActive,
  hasEntranceAnimation,
  styles,
  scrollTracker,
  onShowArticleMode,
}: ArticlePageProps & { body: ArticleBody; mode: ViewMode }): ReactNode {
  const { t } = useTranslation('reader');
  const { id, url } = article;
  const html = { article: body.contentHtml, text: body.extractedHtml, web: null }[mode];
  const baseUrl = (mode === 'article' ? body.baseUrl : null) ?? url ?? '';

  const markup = useMemo(
    () => (html === null ? null : renderArticleMarkup(article, { html, baseUrl, hasEntranceAnimation })),
    [article, html, baseUrl, hasEntranceAnimation],
  );
  const frameProps = {
    title: article.title || t('untitled'),
    getOffset: useCallback(() => scrollTracker.getOffset(id, mode), [scrollTracker, id, mode]),
    onScroll(metrics: ScrollMetrics): void {
      if (isActive) scrollTracker.recordScroll(id, mode, metrics);
    },
  };

  if (mode === 'web' && url !== null && isActive) {
    return <WebPage {...frameProps} url={url} onShowArticle={() => onShowArticleMode(id)} />;
  }
  if (markup === null) {
    return <ArticleSkeleton article={article} loadingLabel={isActive ? t('text.loading') : undefined} />;
  }
  return (
    styles !== undefined && (
      <ArticleFrame {...frameProps} styles={styles} markup={markup} isActive={isActive} />
    )
  );
}

export const ArticlePage = memo(function ArticlePage(props: ArticlePageProps): ReactNode {
  const { t } = useTranslation('reader');
  const view = useArticleView(props.article, props.modeOverride);
  // Keeps a neighbour's state cached, so that the toolbar is right in the first frame after a step.
  useLiveArticle(props.article);

  if (view === undefined) return null;
  if (view.body === null) {
    return (
      <EmptyState icon="document-outline" title={t('missing.title')} message={t('missing.removedHint')} />
    );
  }
  return <PageContent key={view.mode} {...props} body={view.body} mode={view.mode} />;
});
