import { SERVICE_IDS } from '@riffle/contract';
import type { RawBuilder } from 'kysely';

import { isReadLaterService } from '@/domain/accounts';
import { HIGH_FREQUENCY_MIN_POSTS, LOW_FREQUENCY_MAX_POSTS } from '@/domain/frequency';
import type { ArticleFilter, Source } from '@/domain/scope';

import { sql } from './kysely';
import { toSqlList } from './sqlHelpers';

/** Read-later lists stay out of the smart views, so that no bulk mark archives them. */
const IS_IN_SMART_VIEWS = sql<boolean>`accountId in (
  select id from accounts where service not in ${toSqlList(SERVICE_IDS.filter(isReadLaterService))}
)`;

function buildSourceCondition(source: Source): RawBuilder<boolean> {
  switch (source.kind) {
    case 'all':
    case 'hotDomain':
      return IS_IN_SMART_VIEWS;
    case 'mustRead':
      return sql`${IS_IN_SMART_VIEWS} and isMustRead`;
    case 'highFrequency':
      return sql`${IS_IN_SMART_VIEWS} and postsPer30Days >= ${HIGH_FREQUENCY_MIN_POSTS}`;
    case 'lowFrequency':
      return sql`${IS_IN_SMART_VIEWS} and postsPer30Days <= ${LOW_FREQUENCY_MAX_POSTS}`;
    case 'account':
      return sql`accountId = ${source.id}`;
    case 'feed':
      return sql`id = ${source.id}`;
    case 'folder':
      return sql`exists (select 1 from json_each(folderIds) where value in (
        with recursive subtree (folderId) as (
          select ${source.id} union select folders.id from folders join subtree on parentId = folderId
        )
        select folderId from subtree
      ))`;
  }
}

/** The one definition of which feeds a source holds. Starred articles outlive their subscription. */
export function selectSourceFeedIds(source: Source, filter: ArticleFilter): RawBuilder<number> {
  const isListed = filter === 'starred' ? sql`true` : sql`isPresent`;
  return sql`(select id from feeds where ${isListed} and ${buildSourceCondition(source)})`;
}
