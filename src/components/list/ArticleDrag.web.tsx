import { useRef, type CSSProperties, type DragEvent, type ReactNode } from 'react';
import type { ArticleSummary } from '@/domain/articles';
import { getHeadline } from '@/locales/articleText';
import { formatDragText, type DragAreaProps, type DragHandleProps } from './dragContent';

const AREA_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column' };
const HANDLE_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

function startDrag(event: DragEvent, article: ArticleSummary): void {
  event.stopPropagation();
  event.dataTransfer.effectAllowed = 'copyLink';
  event.dataTransfer.setData('text/plain', formatDragText(article));
  if (!article.url) return;
  const link = Object.assign(document.createElement('a'), {
    href: article.url,
    textContent: getHeadline(article),
  });
  event.dataTransfer.setData('text/uri-list', article.url);
  event.dataTransfer.setData('text/html', link.outerHTML);
}

/** A mouse drags the row in any direction but right, which is the swipe. A finger's long press is the preview. */
export function DragArea({ article, onContextMenu, children }: DragAreaProps): ReactNode {
  const press = useRef({ x: 0, y: 0, canDrag: true });
  return (
    <div
      draggable
      style={AREA_STYLE}
      onPointerDown={({ clientX, clientY, pointerType }) => {
        press.current = { x: clientX, y: clientY, canDrag: pointerType === 'mouse' };
      }}
      onPointerMove={({ clientX, clientY, pointerType }) => {
        const isSwipe = clientX - press.current.x > Math.abs(clientY - press.current.y);
        press.current.canDrag = pointerType === 'mouse' && !isSwipe;
      }}
      // The swipe's gesture handler stops this event before it can bubble.
      onContextMenuCapture={(event) => {
        event.preventDefault();
        if ((event.nativeEvent as PointerEvent).pointerType !== 'touch') onContextMenu();
      }}
      onDragStart={(event) => (press.current.canDrag ? startDrag(event, article) : event.preventDefault())}
    >
      {children}
    </div>
  );
}

export function DragHandle({ article }: DragHandleProps): ReactNode {
  return <span draggable style={HANDLE_STYLE} onDragStart={(event) => startDrag(event, article)} />;
}
