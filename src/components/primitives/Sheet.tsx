import { useIsFocused } from 'expo-router';
import { useCallback, useContext, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DURATION_MS } from '@/theme';
import { SheetModal } from './sheets/SheetModal';
import { SheetPanel, type SheetContentProps } from './sheets/SheetPanel';
import { SheetQueueContext } from './sheets/sheetQueue';

/** iOS reports no dismissal for a modal that is unmounted while presented, so the queue waits this long instead. */
const IOS_UNMOUNT_DELAY_MS = 100;

export interface SheetProps extends SheetContentProps {
  visible: boolean;
}

function PresentedSheet({ id, visible, ...props }: SheetProps & { id: string }): ReactNode {
  const queue = useContext(SheetQueueContext);
  const newestRequestId = useStore(queue, (state) => state.requestedIds.at(-1));
  const isMotionReduced = useReducedMotion();
  const [hasExited, setHasExited] = useState(false);
  const isSuperseded = newestRequestId !== undefined && newestRequestId !== id;
  const isOpen = visible && !isSuperseded && !hasExited;
  const exitDurationMs = isMotionReduced || isSuperseded ? 0 : DURATION_MS.sheetOut;

  useEffect(() => {
    if (isOpen) return;
    const timeout = setTimeout(() => setHasExited(true), exitDurationMs);
    return () => clearTimeout(timeout);
  }, [isOpen, exitDurationMs]);

  const finishDismissal = useCallback(() => queue.getState().finishDismissal(id), [queue, id]);

  return (
    <SheetModal
      label={props.title}
      visible={!hasExited}
      onRequestClose={props.onClose}
      onDismiss={finishDismissal}
    >
      <SheetPanel {...props} isOpen={isOpen} />
    </SheetModal>
  );
}

/**
 * A bottom sheet. Keep it mounted and toggle `visible`. A sheet rendered among another's children stacks above it;
 * any other replaces it until closed. A sheet also hides while another screen covers its own.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  const id = useId();
  const queue = useContext(SheetQueueContext);
  const isRequested = useIsFocused() && visible;
  // A new key remounts the modal when the sheet is reopened during its dismissal.
  const presentationKey = useStore(queue, (state) =>
    state.presentedId === id ? state.dismissalCount : null,
  );

  useLayoutEffect(() => {
    if (!isRequested) return;
    queue.getState().addRequest(id);
    return () => queue.getState().removeRequest(id);
  }, [isRequested, queue, id]);

  useEffect(
    () => () => {
      const { presentedId, finishDismissal } = queue.getState();
      if (Platform.OS === 'ios' && presentedId === id)
        setTimeout(() => finishDismissal(id), IOS_UNMOUNT_DELAY_MS);
      else finishDismissal(id);
    },
    [queue, id],
  );

  return (
    presentationKey !== null && (
      <PresentedSheet key={presentationKey} {...props} id={id} visible={isRequested} />
    )
  );
}

/**
 * Returns a function that closes the caller's sheet and runs `action`. On iOS the action waits for the dismissal,
 * because system UI (share sheet, in-app browser, file picker) cannot be presented until then.
 */
export function useCloseThenRun(onClose: () => void): (action: () => void) => void {
  const queue = useContext(SheetQueueContext);

  return (action) => {
    const { presentedId, requestedIds } = queue.getState();
    // A closing sheet keeps keyboard focus, so a second Enter would repeat the action.
    if (presentedId !== null && !requestedIds.includes(presentedId)) return;

    onClose();
    if (Platform.OS !== 'ios' || presentedId === null) return action();
    const unsubscribe = queue.subscribe((state, previous) => {
      if (state.dismissalCount === previous.dismissalCount) return;
      unsubscribe();
      action();
    });
  };
}
