import type { ScrollMetrics } from '@/domain/readerGestures';

interface FrameProps {
  /** Names the frame for screen readers. */
  title: string;
  /** Returns the offset to show whenever the frame's document loads. */
  getOffset(): number;
  onScroll(metrics: ScrollMetrics): void;
}

export interface ArticleFrameProps extends FrameProps {
  styles: string;
  /** Sanitised. */
  markup: string;
  /** False for a neighbour of the article being shown. */
  isActive: boolean;
}

export interface WebFrameProps extends FrameProps {
  url: string;
}
