import { useState, type ReactNode } from 'react';
import { RowActionsContext, type SheetRequest } from './rowActionsContext';
import { RowSheet } from './RowSheet';
import { useActionBuilder } from './useActionBuilder';

/** Gives the tree's rows their actions, and shows the sheets that those open. */
export function RowActionsProvider({ children }: { children: ReactNode }): ReactNode {
  // Each request has a new key, so that its form starts from the row's values.
  const [sheet, setSheet] = useState<{ key: number; request: SheetRequest }>();
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(request: SheetRequest): void {
    setSheet((previous) => ({ key: (previous?.key ?? 0) + 1, request }));
    setIsVisible(true);
  }
  const listActions = useActionBuilder(openSheet);

  return (
    <RowActionsContext value={{ listActions, openSheet }}>
      {children}
      {sheet && (
        <RowSheet
          key={sheet.key}
          request={sheet.request}
          visible={isVisible}
          onClose={() => setIsVisible(false)}
        />
      )}
    </RowActionsContext>
  );
}
