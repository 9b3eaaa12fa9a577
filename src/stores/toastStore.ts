import { create } from 'zustand';
import { announceMessage } from '@/services/announce';
import { useSystemAccessibilityStore } from './systemAccessibilityStore';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'error';
  /** At most two fit. Pressing one hides the toast. */
  actions?: readonly ToastAction[];
}

export interface ActiveToast extends ToastOptions {
  durationMs: number;
  expiresAt: number;
}

const DURATION_MS = { message: 4000, actionable: 8000, screenReader: 20_000 };

export const useToastStore = create<{ toast: ActiveToast | null }>(() => ({ toast: null }));

function getDurationMs({ actions, tone }: ToastOptions): number {
  if (useSystemAccessibilityStore.getState().isScreenReaderEnabled) return DURATION_MS.screenReader;
  return actions?.length || tone === 'error' ? DURATION_MS.actionable : DURATION_MS.message;
}

/** Shows a toast in place of the current one, and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  const durationMs = getDurationMs(options);
  useToastStore.setState({ toast: { ...options, durationMs, expiresAt: Date.now() + durationMs } });
  announceMessage(options.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
