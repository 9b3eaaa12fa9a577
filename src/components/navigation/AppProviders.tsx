import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/hooks/queryClient';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { createSheetQueue, SheetQueueContext } from '../primitives/sheets/sheetQueue';
import { ToastHost } from '../primitives/toast/ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [sheetQueue] = useState(createSheetQueue);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SheetQueueContext value={sheetQueue}>{children}</SheetQueueContext>
          <ToastHost position="bottom" />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
