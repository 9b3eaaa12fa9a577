import { SERVICES, type ServiceId } from '@riffle/contract';
import type { SampleFeed } from '../sites/index.ts';
import { DAY_MS, type AccountSeed, type ArticleSeed, type FeedSeed } from './seed.ts';

const DEFAULT_USERNAME = 'reader';
const UNREAD_SPAN_MS = 4 * DAY_MS;

type SampleFeedSeed = FeedSeed & { articles: ArticleSeed[] };

export function toFeedSeed({ title, feedUrl, siteUrl, site, articles }: SampleFeed): SampleFeedSeed {
  return {
    title,
    feedUrl,
    siteUrl,
    folders: site.folder ? [site.folder] : [],
    articles: articles.map((article) => ({
      title: article.title,
      url: article.link,
      contentHtml: article.contentHtml,
      imageUrl: article.imageUrl,
      publishedAt: article.publishedAt,
    })),
  };
}

/** A feed service holds every sample feed, with older articles read. A read-later service holds two of each. */
export function createSampleAccountSeed(service: ServiceId, catalog: SampleFeedSeed[]): AccountSeed {
  const isReadLater = SERVICES[service].kind === 'readLater';
  const readBefore = isReadLater ? Infinity : Date.now() - UNREAD_SPAN_MS;
  const feeds = catalog.map((feed, feedIndex) => ({
    ...feed,
    articles: feed.articles.slice(0, isReadLater ? 2 : undefined).map((article, index) => ({
      ...article,
      isRead: index > 0 && (article.publishedAt ?? 0) < readBefore,
      isStarred: index === 1 && feedIndex % 2 === 0,
    })),
  }));
  return { username: DEFAULT_USERNAME, feeds };
}
