import { resolveHttpUrl } from '@riffle/feeds/urls';
import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleReference } from '@/db/readerArticles';
import type { ArticleSummary } from '@/domain/articles';
import { getHost } from '@/domain/urls';
import { useLinkedArticle } from '@/hooks/useReaderArticle';
import { openInBrowser } from '@/services/browser';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { ScrollScreen } from '../primitives/Screen';
import { Reader } from './Reader';

function MissingArticleScreen({ pageUrl }: { pageUrl: string | null }): ReactNode {
  const { t } = useTranslation('reader');
  return (
    <ScrollScreen testID="missing-article-screen" header={<Header title={t('missing.header')} />}>
      <EmptyState
        icon="document-outline"
        title={t('missing.title')}
        message={pageUrl ? t('missing.webHint', { host: getHost(pageUrl) }) : t('missing.removedHint')}
        action={
          pageUrl
            ? { label: t('missing.openPage'), onPress: () => openInBrowser(pageUrl) }
            : { label: t('missing.openSources'), onPress: () => router.dismissTo('/') }
        }
      />
    </ScrollScreen>
  );
}

/** Reads the route itself, because `useLocalSearchParams` decodes a second time, which corrupts a URL's escapes. */
function useArticleReference(): ArticleReference {
  const { id, url }: { id?: unknown; url?: unknown } = useRoute().params ?? {};
  return { id: String(id), url: typeof url === 'string' ? url : undefined };
}

export function ReaderScreen(): ReactNode {
  const reference = useArticleReference();
  // Once an article is found, the reader drives the route's parameters.
  const [firstArticle, setFirstArticle] = useState<ArticleSummary | null>(null);
  const linkedArticle = useLinkedArticle(firstArticle ? null : reference);
  if (linkedArticle && !firstArticle) setFirstArticle(linkedArticle);

  if (firstArticle) return <Reader firstArticle={firstArticle} />;
  return linkedArticle === null && <MissingArticleScreen pageUrl={resolveHttpUrl(reference.url)} />;
}
