import { DragDropContentView } from 'expo-drag-drop-content-view';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/theme';
import { formatDragText, type DragAreaProps, type DragHandleProps } from './dragContent';

const NO_DROP_TYPES: string[] = [];

/** A phone starts a drag with a long press, which on the row itself opens the preview. Only the handle drags. */
export function DragArea({ children }: DragAreaProps): ReactNode {
  return children;
}

/** Fills its parent. It has no children, because on Android the library turns any tap on a child into a drag. */
export function DragHandle({ article, backgroundColor }: DragHandleProps): ReactNode {
  return (
    <DragDropContentView
      testID="drag-handle"
      allowedMimeTypes={NO_DROP_TYPES}
      draggableSources={[{ type: 'text', value: formatDragText(article) }]}
      style={[styles.handle, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    bottom: SPACE.sm,
    left: 0,
    borderRadius: RADIUS.tile,
  },
});
