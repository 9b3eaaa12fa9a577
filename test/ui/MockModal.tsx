import { useEffect, useEffectEvent } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock, emits `onShow`, and `onDismiss` on iOS, as the native modal does. */
export default function MockModal({ visible, onShow, onDismiss, children, ...props }: ModalProps) {
  const emitEvent = useEffectEvent((isVisible?: boolean) => {
    if (isVisible) onShow?.(undefined as never);
    else if (Platform.OS === 'ios') onDismiss?.();
  });
  useEffect(() => emitEvent(visible), [visible]);

  return visible ? (
    <View {...props} testID="modal">
      {children}
    </View>
  ) : null;
}
