import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { Source } from '@/domain/scope';
import { useMarkSourceRead } from '@/hooks/useBulkMark';
import { useGate } from '@/hooks/useGate';
import { useRuntime } from '@/hooks/useRuntime';
import { useChangeMembership } from '@/hooks/useSetMustRead';
import { createActionBuilder } from './actionBuilder';
import { RowActionsContext, type RowActions, type SheetRequest } from './rowActionsContext';
import { RowSheet } from './RowSheet';

/** `useMarkSourceRead` with an identity that never changes. */
function useStableMarkSourceRead(): (source: Source) => void {
  const markSourceRead = useMarkSourceRead();
  const latestRef = useRef(markSourceRead);
  useLayoutEffect(() => {
    latestRef.current = markSourceRead;
  });
  return useCallback((source) => latestRef.current(source), []);
}

/** Gives the tree's rows their actions, and shows the sheets that those open. */
export function RowActionsProvider({ children }: { children: ReactNode }): ReactNode {
  // Each request has a new key, so that its form starts from the row's values.
  const [sheet, setSheet] = useState<{ key: number; request: SheetRequest }>();
  const [isVisible, setIsVisible] = useState(false);
  const { engine } = useRuntime();
  const gate = useGate('feedManagement');
  const markSourceRead = useStableMarkSourceRead();
  const changeMembership = useChangeMembership();

  // Every mounted row renders again when this value changes, so sheets and mutations must not change it.
  const rowActions = useMemo((): RowActions => {
    function openSheet(request: SheetRequest): void {
      setSheet((previous) => ({ key: (previous?.key ?? 0) + 1, request }));
      setIsVisible(true);
    }
    return {
      openSheet,
      listActions: createActionBuilder({ engine, gate, openSheet, markSourceRead, changeMembership }),
    };
  }, [engine, gate, markSourceRead, changeMembership]);

  return (
    <RowActionsContext value={rowActions}>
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
