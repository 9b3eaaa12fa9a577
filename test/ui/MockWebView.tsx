import { jest } from '@jest/globals';
import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const injectJavaScript = jest.fn();

/** Exposes the props that the native view would receive. */
export function WebView({ ref, ...props }: ViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} />;
}
