import type { RawBuilder } from 'kysely';

import { HOT_LINK_WINDOW_MS, type HotLink, type OutboundLink } from '@/domain/hotLinks';

import { sql } from './kysely';
import type { Database } from './schema';
import { selectSourceFeedIds } from './sourceFeeds';
import { toSqlList } from './sqlHelpers';

const MAX_HOT_LINKS = 100;

export async function replaceArticleLinks(
  tx: Database,
  articles: readonly { articleId: number; links: OutboundLink[] }[],
): Promise<void> {
  const articleIds = articles.map(({ articleId }) => articleId);
  await tx.deleteFrom('articleLinks').where('articleId', 'in', toSqlList(articleIds)).execute();
  const rows = articles.flatMap(({ articleId, links }) =>
    links.map(({ url, host, domain }) => [articleId, url, host, domain]),
  );
  if (rows.length === 0) return;
  await sql`
    insert or ignore into articleLinks (articleId, url, host, domain)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${JSON.stringify(rows)})
  `.execute(tx);
}

/** Blocking a domain blocks its subdomains too. */
export function buildUnblockedCondition(blockedDomains: readonly string[]): RawBuilder<boolean> {
  return sql`host not in (
    select host from ${toSqlList(blockedDomains)} cross join (select distinct host from articleLinks)
    where substr('.' || host, -length(value) - 1) = '.' || value
  )`;
}

/** Ranks the sites that unread articles of the last 48 hours link to. */
export async function listHotLinks(
  db: Database,
  blockedDomains: readonly string[],
  now: number,
): Promise<HotLink[]> {
  // Grouping by urlKey makes a feed that is held in two accounts count once.
  const { rows } = await sql<HotLink>`
    with linksPerFeed as (
      select domain, url, feedId, count(*) as linkCount
      from articles join articleLinks on articleId = id
      where isRead = 0 and publishedAt >= ${now - HOT_LINK_WINDOW_MS}
        and feedId in ${selectSourceFeedIds({ kind: 'all' }, 'unread')}
        and ${buildUnblockedCondition(blockedDomains)}
      group by domain, url, feedId
    ), links as materialized (
      select domain, url, urlKey, max(linkCount) as linkCount
      from linksPerFeed join feeds on feeds.id = feedId
      group by domain, url, urlKey
    ), domains as materialized (
      select domain, count(distinct urlKey) as feedCount, sum(linkCount) as linkCount
      from links group by domain
      order by feedCount desc, linkCount desc, domain limit ${MAX_HOT_LINKS}
    ), pages as (
      select domain, url, row_number() over (
        partition by domain order by count(*) desc, sum(linkCount) desc, url
      ) as pageRank
      from links where domain in (select domain from domains) group by domain, url
    )
    select domain, feedCount, linkCount, url as topUrl
    from domains join pages using (domain) where pageRank = 1
    order by feedCount desc, linkCount desc, domain
  `.execute(db);
  return rows;
}
