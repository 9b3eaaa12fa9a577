import isEqual from 'fast-deep-equal';
import { listAccounts } from '@/db/accounts';
import { listNewestArticles, type NewestArticle } from '@/db/newestArticles';
import type { Database } from '@/db/schema';
import { i18n } from '@/locales';
import { createSerialRunner } from '@/sync/serialRunner';

const ARTICLE_COUNT = 5;
/** Leaves enough after the copies from a feed that several accounts hold are dropped. */
const CANDIDATE_COUNT = 50;

/** iOS stores these values in a property list, which cannot hold `null`. */
export interface WidgetArticle {
  link: string;
  title: string;
  feedTitle: string;
  /** The source of `thumbnail`; empty if the article has no image. */
  imageUrl: string;
  /** A square PNG in base64; empty if there is none. */
  thumbnail: string;
}

export interface WidgetSnapshot {
  title: string;
  emptyMessage: string;
  articles: WidgetArticle[];
}

/** A platform's home-screen widget. */
export interface WidgetHost {
  readSnapshot(): Promise<WidgetSnapshot | null>;
  /** Stores the snapshot and redraws the widget. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Android starts the app headless to draw a widget that was added or resized. */
  registerRedrawTask?(): void;
}

interface WidgetEnvironment {
  db: Database;
  host: WidgetHost;
  /** Returns a value for `WidgetArticle.thumbnail`. */
  loadThumbnail(imageUrl: string): Promise<string>;
}

export function createEmptySnapshot(hasAccounts: boolean): WidgetSnapshot {
  return {
    title: i18n.t('widget:title'),
    emptyMessage: i18n.t(hasAccounts ? 'widget:noArticles' : 'widget:noAccounts'),
    articles: [],
  };
}

function isFirstCopy({ url, title }: NewestArticle, index: number, articles: NewestArticle[]): boolean {
  return url === null || articles.findIndex((other) => other.url === url && other.title === title) === index;
}

async function buildSnapshot(db: Database, previous: WidgetSnapshot | null): Promise<WidgetSnapshot> {
  const [accounts, candidates] = await Promise.all([
    listAccounts(db),
    listNewestArticles(db, CANDIDATE_COUNT),
  ]);
  const articles = candidates
    .filter(isFirstCopy)
    .slice(0, ARTICLE_COUNT)
    .map(({ id, title, feedTitle, imageUrl }) => ({
      link: `riffle://article/${id}`,
      title: title || i18n.t('widget:untitled'),
      feedTitle,
      imageUrl: imageUrl ?? '',
      thumbnail: previous?.articles.find((article) => article.imageUrl === imageUrl)?.thumbnail ?? '',
    }));
  return { ...createEmptySnapshot(accounts.length > 0), articles };
}

/** Returns a function that brings the widget up to date, and resolves once its thumbnails are written too. */
export function createWidgetUpdater({ db, host, loadThumbnail }: WidgetEnvironment): () => Promise<void> {
  // iOS limits the number of redraws a day.
  async function writeIfChanged(snapshot: WidgetSnapshot, previous: WidgetSnapshot | null): Promise<void> {
    if (!isEqual(snapshot, previous)) await host.writeSnapshot(snapshot);
  }

  async function addThumbnail(article: WidgetArticle): Promise<WidgetArticle> {
    if (article.imageUrl === '' || article.thumbnail !== '') return article;
    // An image that fails to load leaves a text-only row, and the next update tries it again.
    return { ...article, thumbnail: await loadThumbnail(article.imageUrl).catch(() => '') };
  }

  async function updateWidget(): Promise<void> {
    const previous = await host.readSnapshot();
    const snapshot = await buildSnapshot(db, previous);
    // Text is written first, so that a slow image host cannot delay it.
    await writeIfChanged(snapshot, previous);
    const articles = await Promise.all(snapshot.articles.map(addThumbnail));
    await writeIfChanged({ ...snapshot, articles }, snapshot);
  }

  return createSerialRunner<void>(updateWidget, () => undefined);
}
