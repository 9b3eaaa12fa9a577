import type { RemoteArticle, ServiceId } from '@riffle/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Reader } from '@/components/reader/Reader';
import { setFeedViewMode } from '@/db/feeds';
import { saveExtractedHtml } from '@/db/readerArticles';
import type { ViewMode } from '@/domain/tree';
import { saveUiState } from '@/stores/uiStore';
import { createDevice, renderWithLibrary } from './renderWithLibrary';

interface ReaderSetup {
  serviceId?: ServiceId;
  viewMode?: ViewMode;
  /** Overrides fields of the first article. */
  article?: Partial<RemoteArticle>;
  extractedHtml?: string;
  /** Resumes the first article at this offset, as after a relaunch. */
  scrollOffset?: number;
}

/** Opens the first of the articles "First" and "Second" of the feed "News". */
export async function renderReader({
  serviceId,
  viewMode,
  article,
  extractedHtml,
  scrollOffset,
}: ReaderSetup = {}) {
  const device = await createDevice();
  const { accountId, service } = await device.addAccount(serviceId);
  const feed = service.addFeed('News');
  service.addArticle(feed, {
    title: 'First',
    url: 'https://news.example/1',
    publishedAt: device.now,
    ...article,
  });
  service.addArticle(feed, { title: 'Second', url: 'https://news.example/2', publishedAt: device.now - 1 });
  await device.sync();

  const scope = await device.openScope({ source: { kind: 'account', id: accountId } });
  const firstArticle = (await device.listScope(scope))[0]!;
  if (viewMode) await setFeedViewMode(device.db, firstArticle.feedId, viewMode);
  if (extractedHtml) await saveExtractedHtml(device.db, firstArticle.id, extractedHtml);
  saveUiState({ scope, reading: scrollOffset ? { articleId: firstArticle.id, scrollOffset } : null });

  const view = renderWithLibrary(<Reader firstArticle={firstArticle} />, device);
  await screen.findByRole('radio', { name: 'Article' });
  return { device, view };
}

export async function getArticleHtml(): Promise<string> {
  return (await screen.findByTestId('article-frame')).props.source.html;
}

export async function scrollWebView(testID: string, offset: number) {
  fireEvent.scroll(await screen.findByTestId(testID), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 800 },
    },
  });
}
