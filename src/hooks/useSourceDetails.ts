import { isReadLaterService, type Account } from '@/domain/accounts';
import { indexById } from '@/domain/collections';
import type { Source } from '@/domain/scope';
import { getFolderPath, type Feed, type Tree } from '@/domain/tree';
import { i18n } from '@/locales';
import { getAccountName } from '@/locales/accountName';
import { useAccounts } from './useAccounts';
import { useTree } from './useTree';

interface SourceRecord {
  title: string;
  /** Absent for a view across accounts. */
  accountId?: number;
  feed?: Feed;
  /** False inside Must Read, a flagged folder or a single feed, where marking works as usual. */
  protectsMustRead: boolean;
}

export interface SourceDetails extends SourceRecord {
  /** The account, folder or feed no longer exists. */
  isMissing: boolean;
  /** Read means archived. */
  isReadLater: boolean;
}

function findSource(source: Source, { feeds, folders }: Tree, accounts: Account[]): SourceRecord | undefined {
  switch (source.kind) {
    case 'feed': {
      const feed = feeds.find(({ id }) => id === source.id);
      return feed && { title: feed.title, accountId: feed.accountId, feed, protectsMustRead: false };
    }
    case 'folder': {
      const folderById = indexById(folders);
      const folder = folderById.get(source.id);
      const isFlagged = getFolderPath(folderById, source.id).some((id) => folderById.get(id)?.isMustRead);
      return folder && { title: folder.name, accountId: folder.accountId, protectsMustRead: !isFlagged };
    }
    case 'account': {
      const account = accounts.find(({ id }) => id === source.id);
      return (
        account && { title: getAccountName(account, accounts), accountId: account.id, protectsMustRead: true }
      );
    }
    case 'hotDomain':
      return { title: source.domain, protectsMustRead: true };
    default:
      return { title: i18n.t(`list:smartView.${source.kind}`), protectsMustRead: source.kind !== 'mustRead' };
  }
}

export function useSourceLookup(): (source: Source) => SourceDetails {
  const tree = useTree();
  const accounts = useAccounts();
  return (source) => {
    const record = findSource(source, tree ?? { feeds: [], folders: [] }, accounts ?? []);
    const account = accounts?.find(({ id }) => id === record?.accountId);
    return {
      ...(record ?? { title: '', protectsMustRead: false }),
      isMissing: tree !== undefined && accounts !== undefined && record === undefined,
      isReadLater: account !== undefined && isReadLaterService(account.service),
    };
  };
}

export function useSourceDetails(source: Source): SourceDetails {
  return useSourceLookup()(source);
}

/** Returns an empty string while loading, and for a source that no longer exists. */
export function useSourceTitle(source: Source): string {
  return useSourceDetails(source).title;
}

export function formatScopeTitle(title: string, query = ''): string {
  return query === '' ? title : i18n.t('marking:searchTitle', { query, title });
}
