import { listAccounts } from '@/db/accounts';
import { getUnreadCounts } from '@/db/articleCounts';
import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import type { SmartView, Source } from '@/domain/scope';
import { findAdjacentSource, getRowSource, listTreeRows, type SourcesLayout } from '@/domain/sourceRows';
import { buildAccountBranches } from '@/domain/sourceTree';
import { useSourcesLayoutStore } from '@/stores/sourcesLayoutStore';
import { useGate } from './useGate';
import { useRuntime } from './useRuntime';

type AdjacentSources = Record<'findNext' | 'findPrevious', () => Promise<Source | null>>;

/** Finds the neighbours of `source` in Sources. It reads on demand, so it costs nothing while articles are marked. */
export function useAdjacentSources(source: Source): AdjacentSources {
  const { db } = useRuntime();
  const frequencyViews: SmartView[] = useGate('frequencyViews').canView
    ? ['highFrequency', 'lowFrequency']
    : [];
  const smartViews: SmartView[] = ['mustRead', 'all', ...frequencyViews];

  async function findNeighbour(step: 1 | -1): Promise<Source | null> {
    const [accounts, folders, feeds, counts] = await Promise.all([
      listAccounts(db),
      listFolders(db),
      listFeeds(db),
      getUnreadCounts(db),
    ]);
    const branches = buildAccountBranches(accounts, { folders, feeds });
    const listSources = (layout: SourcesLayout): Source[] => [
      ...smartViews.map((kind) => ({ kind })),
      ...listTreeRows(branches, counts.byFeedId, layout).map(getRowSource),
    ];
    return findAdjacentSource(source, step, {
      allSources: listSources({ mode: 'all', collapsedKeys: [] }),
      visibleSources: listSources(useSourcesLayoutStore.getState()),
    });
  }
  return { findNext: () => findNeighbour(1), findPrevious: () => findNeighbour(-1) };
}
