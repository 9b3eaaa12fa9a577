import { create } from 'zustand';

export const useKeyCaptureStore = create(() => ({ requestCount: 0 }));

/** Asks the native key listener to take focus back, after a text field, sheet or web view has held it. */
export function requestKeyCapture(): void {
  useKeyCaptureStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
