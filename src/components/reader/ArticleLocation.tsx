import { useLocalSearchParams, useNavigation } from 'expo-router';
import Head from 'expo-router/head';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { ArticleReference } from '@/db/readerArticles';
import type { ArticleSummary } from '@/domain/articles';

/** A route change renders every navigator, so a run of steps updates the route once, at its end. */
const ROUTE_UPDATE_DELAY_MS = 150;

/**
 * Keeps the route on `article`, and publishes it for Handoff on iOS. Handoff passes the route on, so the route
 * also holds the article's URL, by which another device finds it.
 */
export function ArticleLocation({ article: { id, url, title } }: { article: ArticleSummary }): ReactNode {
  const navigation = useNavigation<{ setParams(params: ArticleReference): void }>();
  const params = useLocalSearchParams<ArticleReference>();

  useEffect(() => {
    const updateRoute = (): void => navigation.setParams({ id: String(id), url: url ?? undefined });
    const timeout = setTimeout(updateRoute, ROUTE_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, id, url]);

  if (Platform.OS !== 'ios' || url === null || params.id !== String(id) || !params.url) return null;
  return (
    <Head>
      <title>{title}</title>
      {/* A device without Riffle opens this page in its browser. */}
      <meta property="og:url" content={url} />
      <meta property="expo:handoff" content="true" />
      <meta property="expo:spotlight" content="false" />
    </Head>
  );
}
