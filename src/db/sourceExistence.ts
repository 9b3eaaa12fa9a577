import type { Source } from '@/domain/scope';

import type { Database } from './schema';

/** Whether the account, folder or feed that `source` names still exists. A smart view always does. */
export async function hasSource(db: Database, source: Source): Promise<boolean> {
  if (!('id' in source)) return true;
  const query =
    source.kind === 'account'
      ? db.selectFrom('accounts').select('id').where('id', '=', source.id)
      : db
          .selectFrom(source.kind === 'feed' ? 'feeds' : 'folders')
          .select('id')
          .where('id', '=', source.id)
          .where('isPresent', '=', 1);
  return (await query.executeTakeFirst()) !== undefined;
}
