import type { ReactNode } from 'react';
import type { ArticleSummary } from '@/domain/articles';
import { getHeadline } from '@/locales/articleText';

export interface DragAreaProps {
  article: ArticleSummary;
  /** Called for a browser's secondary click or menu key. */
  onContextMenu(): void;
  children: ReactNode;
}

export interface DragHandleProps {
  article: ArticleSummary;
  /** Android draws the handle under the finger during the drag. */
  backgroundColor: string;
}

export function formatDragText(article: ArticleSummary): string {
  return [getHeadline(article), article.url].filter(Boolean).join('\n');
}
