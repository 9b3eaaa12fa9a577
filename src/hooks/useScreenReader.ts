import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';

/** True while VoiceOver or TalkBack is on. Always false in browsers, which do not disclose it. */
export function useScreenReader(): boolean {
  return useSystemAccessibilityStore((state) => state.isScreenReaderEnabled);
}
