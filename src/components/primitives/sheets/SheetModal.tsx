import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createSheetQueue, SheetQueueContext } from './sheetQueue';

interface SheetModalProps {
  label: string;
  visible: boolean;
  onRequestClose(): void;
  onDismiss?(): void;
  children: ReactNode;
}

/** The platform modal around a sheet. It traps focus, and returns it when dismissed. */
export function SheetModal({
  label,
  visible,
  onRequestClose,
  onDismiss,
  children,
}: SheetModalProps): ReactNode {
  const [nestedQueue] = useState(createSheetQueue);
  // Children mount after presentation, so that `autoFocus` and nested sheets find the modal on screen.
  const [hasShown, setHasShown] = useState(false);
  // A modal hidden before it has shown would never report its dismissal.
  const isModalVisible = visible || !hasShown;

  useEffect(() => {
    // Android has no `onDismiss` event.
    if (Platform.OS === 'android' && !isModalVisible) onDismiss?.();
  }, [isModalVisible, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      visible={isModalVisible}
      onShow={() => setHasShown(true)}
      onDismiss={onDismiss}
      // In browsers Escape is the `back` command; the modal's own handler would close a second time on key-up.
      onRequestClose={Platform.OS === 'web' ? undefined : onRequestClose}
    >
      <GestureHandlerRootView>
        <SheetQueueContext value={nestedQueue}>{hasShown && children}</SheetQueueContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
