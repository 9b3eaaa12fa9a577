import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createSerialRunner } from '@/sync/serialRunner';
import { refreshLibrary } from './libraryRefresh';
import { useSelectedProgress } from './useSyncProgress';

const refreshAfterPull = createSerialRunner<void>(
  () => refreshLibrary(['accounts', 'tree', 'queue']),
  () => undefined,
);

/**
 * An account stays listed until the queries hold the result of its pull. Otherwise a screen would briefly present
 * the state before the pull as its outcome.
 */
export function usePullingAccountIds(): number[] {
  const activeIds = useSelectedProgress(
    useShallow((progress) => [...progress].flatMap(([id, { phase }]) => (phase === 'sending' ? [] : id))),
  );
  const [listedIds, setListedIds] = useState(activeIds);
  const startedIds = activeIds.filter((id) => !listedIds.includes(id));
  if (startedIds.length > 0) setListedIds([...listedIds, ...startedIds]);

  useEffect(() => {
    if (listedIds.length === activeIds.length) return;
    let isCurrent = true;
    void refreshAfterPull().then(() => isCurrent && setListedIds(activeIds));
    return () => {
      isCurrent = false;
    };
  }, [activeIds, listedIds]);

  return listedIds;
}
