import { useIsFocused, useSegments } from 'expo-router';
import type { ReactNode } from 'react';

/**
 * Hides a covered screen in a browser but keeps its layout. Under the stack's own `display: none`, a list measures
 * every row as zero high, and loses its position.
 */
export function RetainedScreen({ children }: { children: ReactNode }): ReactNode {
  const isBehindSheet = useSegments()[0] === 'subscribe';
  const visibility = useIsFocused() || isBehindSheet ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', height: '100%', visibility }}>{children}</div>
  );
}
