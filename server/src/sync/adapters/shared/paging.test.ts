import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { collectIdsByOffset } from './paging.ts';

const PAGE_SIZE = 20;
const ROW_IDS = Array.from({ length: 80 }, (_, index) => String(index));

describe('collectIdsByOffset', () => {
  it('never calls a list complete that lacks a row which was present throughout', async () => {
    const removalsPerPage = fc.array(fc.subarray(ROW_IDS, { maxLength: 40 }), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(removalsPerPage, async (removals) => {
      const snapshots = removals.map((removedIds) => ROW_IDS.filter((id) => !removedIds.includes(id)));
      let pageIndex = 0;
      const { ids, isComplete } = await collectIdsByOffset(PAGE_SIZE, async (offset) =>
        (snapshots[pageIndex++] ?? snapshots.at(-1)).slice(offset, offset + PAGE_SIZE),
      );
      const missedIds = ROW_IDS.filter((id) => !removals.flat().includes(id) && !ids.has(id));
      expect(isComplete && missedIds.length > 0).toBe(false);
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('calls a list incomplete when tied rows swap between pages', async () => {
    const rows = ROW_IDS.slice(0, 25);
    const swappedRows = rows.with(0, '24').with(24, '0');
    const { isComplete } = await collectIdsByOffset(PAGE_SIZE, async (offset) =>
      (offset === 0 ? rows : swappedRows).slice(offset, offset + PAGE_SIZE),
    );
    expect(isComplete).toBe(false);
  });

  it.each([0, 19, 20, 21, 30, 31])('reads an unchanging list of %i rows completely', async (rowCount) => {
    const rows = ROW_IDS.slice(0, rowCount);
    const list = await collectIdsByOffset(PAGE_SIZE, async (offset) =>
      rows.slice(offset, offset + PAGE_SIZE),
    );
    expect(list).toEqual({ ids: new Set(rows), isComplete: true });
  });
});
