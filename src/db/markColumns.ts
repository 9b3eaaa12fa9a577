import type { RawBuilder } from 'kysely';

import type { MarkField } from '@/domain/changes';

import { sql } from './kysely';

type MarkColumns = Record<'visible' | 'confirmed' | 'state' | 'changeId' | 'revision', RawBuilder<number>>;

/** Read and starred have parallel columns, so that each statement is written once for both. */
export const MARK_COLUMNS: Record<MarkField, MarkColumns> = {
  read: {
    visible: sql.ref('isRead'),
    confirmed: sql.ref('confirmedRead'),
    state: sql.ref('readState'),
    changeId: sql.ref('readChangeId'),
    revision: sql.ref('readRevision'),
  },
  starred: {
    visible: sql.ref('isStarred'),
    confirmed: sql.ref('confirmedStarred'),
    state: sql.ref('starState'),
    changeId: sql.ref('starChangeId'),
    revision: sql.ref('starRevision'),
  },
};
