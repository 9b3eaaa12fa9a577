import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { goBack } from '@/services/navigation';
import { Sheet } from './Sheet';
import { SheetPanel, type SheetContentProps } from './sheets/SheetPanel';

type RouteSheetProps = Omit<SheetContentProps, 'onClose'> & { onClose?(): void };

/** The body of a route that `RootStack` presents as a sheet. `onClose` defaults to going back. */
export function RouteSheet({ onClose = goBack, ...props }: RouteSheetProps): ReactNode {
  const isFocused = useIsFocused();
  // On phones the route is already a modal. In browsers only `Sheet` traps focus.
  if (Platform.OS === 'web') return <Sheet {...props} visible onClose={onClose} />;
  return <SheetPanel {...props} isOpen={isFocused} onClose={onClose} />;
}
