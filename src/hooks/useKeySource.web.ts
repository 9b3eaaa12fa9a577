import { useEffect } from 'react';
import { attachDocumentKeys } from '@/services/keyboard/documentKeys';

/** Runs commands for keys pressed in the app's document. Mount it once. */
export function useKeySource(): void {
  useEffect(() => attachDocumentKeys(document), []);
}
