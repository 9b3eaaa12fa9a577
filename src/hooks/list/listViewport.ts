import type { FlashListRef } from '@shopify/flash-list';
import type { ArticleSummary } from '@/domain/articles';
import type { ArticlePosition } from '@/domain/scope';
import type { ArticleListStore } from '@/stores/articleListStore';

/** Scroll events this soon after the user's last touch, or after the last such event, are that touch's momentum. */
const MOMENTUM_GAP_MS = 1000;
const PAGE_FRACTION = 0.85;
const REVEAL_MARGIN = 24;

/** The visible part of a list: where it is, who is moving it, and how to move it. */
export class ListViewport {
  private view: FlashListRef<ArticleSummary> | null = null;
  private firstVisibleIndex = 0;
  private userScrollDeadline = 0;

  constructor(private readonly list: ArticleListStore) {}

  readonly attachView = (view: FlashListRef<ArticleSummary> | null): void => {
    this.view = view;
  };

  readonly startDrag = (): void => {
    this.userScrollDeadline = Infinity;
  };

  /** For the end of a drag, and for the touch and wheel events that stand in for drags in a browser. */
  readonly extendUserScroll = (): void => {
    this.userScrollDeadline = Date.now() + MOMENTUM_GAP_MS;
  };

  readonly endUserScroll = (): void => {
    this.userScrollDeadline = 0;
  };

  readonly isAtTop = (): boolean => this.firstVisibleIndex === 0;

  /** Returns the first visible row's position, or `null` at the top. */
  getPosition(): ArticlePosition | null {
    const article = this.list.getState().articles[this.firstVisibleIndex];
    return article && !this.isAtTop() ? { id: article.id, publishedAt: article.publishedAt } : null;
  }

  getFirstVisibleIndex(): number {
    // FlashList throws before its first layout, and answers -1 while only the header is visible.
    return this.view?.getLayout(0) ? Math.max(this.view.getFirstVisibleIndex(), 0) : 0;
  }

  /**
   * Records a scroll event. Returns `null` if the first visible row is unchanged; otherwise the rows that the user's
   * own scrolling has moved off the top, including those that a fling never drew.
   */
  recordScroll(): ArticleSummary[] | null {
    const isUserScroll = Date.now() < this.userScrollDeadline;
    if (isUserScroll && this.userScrollDeadline !== Infinity) this.extendUserScroll();
    const previousIndex = this.firstVisibleIndex;
    this.firstVisibleIndex = this.getFirstVisibleIndex();
    if (this.firstVisibleIndex === previousIndex) return null;
    if (!isUserScroll) return [];
    // The next key then starts from the rows in view.
    if (this.list.getState().cursor) this.list.setState({ cursor: null });
    return this.list.getState().articles.slice(previousIndex, this.firstVisibleIndex);
  }

  /** Starts over for a new scope. FlashList itself scrolls to an `initialIndex` above zero. */
  resetPosition(): void {
    this.endUserScroll();
    this.firstVisibleIndex = this.list.getState().initialIndex;
    if (this.isAtTop()) this.view?.scrollToOffset({ offset: 0, animated: false });
  }

  scrollByPage(direction: 1 | -1): void {
    if (!this.view?.getLayout(0)) return;
    this.endUserScroll();
    const distance = direction * this.view.getWindowSize().height * PAGE_FRACTION;
    this.view.scrollToOffset({
      offset: Math.max(this.view.getAbsoluteLastScrollOffset() + distance, 0),
      animated: false,
    });
  }

  /** Scrolls by the least distance that shows the whole row. */
  revealRow(index: number): void {
    const layout = this.view?.getLayout(index);
    if (!this.view || !layout) return;
    this.endUserScroll();
    const rowTop = layout.y + this.view.getFirstItemOffset() - this.view.getAbsoluteLastScrollOffset();
    if (rowTop < 0) {
      void this.view.scrollToIndex({ index, animated: false, viewPosition: 0, viewOffset: -REVEAL_MARGIN });
    } else if (rowTop + layout.height > this.view.getWindowSize().height) {
      void this.view.scrollToIndex({ index, animated: false, viewPosition: 1, viewOffset: REVEAL_MARGIN });
    }
  }
}
