import type { Source } from '@/domain/scope';

import type { Database } from './schema';
import { parseJson, toJson } from './sqlHelpers';

export interface SavedSearch {
  id: number;
  query: string;
  source: Source;
}

export async function listSavedSearches(db: Database): Promise<SavedSearch[]> {
  const rows = await db.selectFrom('savedSearches').selectAll().orderBy('id').execute();
  return rows.map((row) => ({ ...row, source: parseJson(row.source) }));
}

export async function saveSearch(db: Database, { query, source }: Omit<SavedSearch, 'id'>): Promise<void> {
  await db
    .insertInto('savedSearches')
    .values({ query: query.trim(), source: toJson(source) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSavedSearch(db: Database, searchId: number): Promise<void> {
  await db.deleteFrom('savedSearches').where('id', '=', searchId).execute();
}
