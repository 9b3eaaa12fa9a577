import { createStore, type StoreApi } from 'zustand';
import { listArticles } from '@/db/articleLists';
import type { Database } from '@/db/schema';
import { countUnindexedArticles } from '@/db/searchIndex';
import { runInTransaction } from '@/db/sqlHelpers';
import type { ArticleState, ArticleSummary } from '@/domain/articles';
import { indexById } from '@/domain/collections';
import { isListedBefore } from '@/domain/listView';
import type { ArticlePosition, Scope, View } from '@/domain/scope';
import { openViewScope, type Library } from '@/services/scopes';

const PAGE_SIZE = { first: 40, next: 120, seek: 500 };

interface ListCursor {
  articleId: number;
  /** A key put the cursor here, so its row is highlighted. */
  isVisible: boolean;
  /** The row has yet to take focus. */
  needsFocus: boolean;
}

interface ListContent {
  /** `null` until the first page has loaded. */
  scope: Scope | null;
  /** Changes with `scope`. */
  generation: number;
  /** The loaded rows, from the top of the list. */
  articles: ArticleSummary[];
  hasMore: boolean;
  /** The scope is a search that opened before every article was indexed. */
  isPartialSearch: boolean;
  /** The row that the list starts at. */
  initialIndex: number;
  cursor: ListCursor | null;
  /** Articles that the user has marked unread here, which mark-on-scroll leaves alone. */
  keptUnreadIds: number[];
}

interface ArticleListState extends ListContent {
  /** Takes a new snapshot of `view`. The current rows stay until its first page has loaded. */
  openView(view: View): Promise<void>;
  resumeScope(scope: Scope, position: ArticlePosition | null): Promise<void>;
  loadNextPage(limit?: number): Promise<void>;
  /** Loads pages until the row at `position` is among the loaded rows. */
  loadThrough(position: ArticlePosition): Promise<void>;
  /** Updates the rows in `articleIds`. One that has no entry in `states` was deleted. */
  applyStates(articleIds: readonly number[], states: readonly ArticleState[]): void;
  showAsRead(articleIds: readonly number[]): void;
}

export type ArticleListStore = StoreApi<ArticleListState>;

/** Keeps the identity of an unchanged article, so that its row does not render again. */
function mergeState(article: ArticleSummary, state: ArticleState = article): ArticleSummary {
  const isUnchanged =
    article.isRead === state.isRead &&
    article.isStarred === state.isStarred &&
    article.isMustRead === state.isMustRead;
  return isUnchanged ? article : { ...article, ...state };
}

type FirstPage = Pick<ListContent, 'scope' | 'articles' | 'hasMore' | 'isPartialSearch' | 'initialIndex'>;

/** Reads the rows from the top of the list to one page past `position`. */
async function readFirstPage(
  db: Database,
  scope: Scope,
  position: ArticlePosition | null,
): Promise<FirstPage> {
  const rowsAbove = position
    ? await listArticles(db, scope, { position, side: 'above', limit: scope.maxArticleId })
    : [];
  const [page, unindexedCount] = await Promise.all([
    listArticles(db, scope, { position: rowsAbove.at(-1), limit: PAGE_SIZE.first }),
    scope.query === '' ? 0 : countUnindexedArticles(db),
  ]);
  const articles = [...rowsAbove, ...page];
  return {
    scope,
    articles,
    hasMore: page.length === PAGE_SIZE.first,
    isPartialSearch: unindexedCount > 0,
    initialIndex: Math.max(Math.min(rowsAbove.length, articles.length - 1), 0),
  };
}

export function createArticleListStore({ db, getTime }: Library): ArticleListStore {
  let latestGeneration = 0;

  return createStore<ArticleListState>((set, get) => {
    function showFirstPage(firstPage: FirstPage, generation: number): void {
      if (generation === latestGeneration) set({ ...firstPage, generation, cursor: null });
    }

    return {
      scope: null,
      generation: 0,
      articles: [],
      hasMore: false,
      isPartialSearch: false,
      initialIndex: 0,
      cursor: null,
      keptUnreadIds: [],

      async openView(view) {
        const generation = ++latestGeneration;
        // The transaction keeps other screens' queries from running between the scope and its rows.
        const firstPage = await runInTransaction(db, async (tx) => {
          const scope = await openViewScope({ db: tx, getTime }, view);
          return generation === latestGeneration ? readFirstPage(tx, scope, null) : null;
        });
        if (firstPage) showFirstPage(firstPage, generation);
      },

      async resumeScope(scope, position) {
        const generation = ++latestGeneration;
        showFirstPage(await readFirstPage(db, scope, position), generation);
      },

      async loadNextPage(limit = PAGE_SIZE.next) {
        const { scope, articles, hasMore } = get();
        if (!scope || !hasMore) return;
        const position = articles.at(-1);
        const page = await listArticles(db, scope, { position, limit });
        const isStale = get().scope !== scope || get().articles.at(-1)?.id !== position?.id;
        if (!isStale) set({ articles: [...get().articles, ...page], hasMore: page.length === limit });
      },

      async loadThrough(position) {
        const { scope, articles, hasMore, loadNextPage, loadThrough } = get();
        const lastArticle = articles.at(-1);
        if (!scope || !hasMore || !lastArticle || !isListedBefore(lastArticle, position, scope.order)) return;
        await loadNextPage(PAGE_SIZE.seek);
        await loadThrough(position);
      },

      applyStates(articleIds, states) {
        const stateById = indexById(states);
        const deletedIds = new Set(articleIds.filter((id) => !stateById.has(id)));
        const previous = get().articles;
        const articles = previous
          .filter(({ id }) => !deletedIds.has(id))
          .map((article) => mergeState(article, stateById.get(article.id)));
        if (previous.some((article, index) => article !== articles[index])) set({ articles });
      },

      showAsRead(articleIds) {
        const readIds = new Set(articleIds);
        const articles = get().articles.map((article) =>
          readIds.has(article.id) ? { ...article, isRead: true } : article,
        );
        set({ articles });
      },
    };
  });
}
