import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { attachDocumentKeys } from '@/services/keyboard/documentKeys';
import { scheduleFocusRecovery, watchFocusLoss } from '@/services/keyboard/screenFocus';

/** Runs commands for keys pressed in the app's document, and keeps focus on the top screen. Mount it once. */
export function useKeySource(): void {
  const pathname = usePathname();
  useEffect(() => attachDocumentKeys(document), []);
  useEffect(() => watchFocusLoss(), []);
  useEffect(() => scheduleFocusRecovery(), [pathname]);
}
