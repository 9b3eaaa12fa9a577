import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/primitives/MenuSheet';
import type { AccountCaveat, Caveat, FeedCaveat } from '@/domain/mustReadStatus';
import type { Feed } from '@/domain/tree';
import { useAccounts } from '@/hooks/useAccounts';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { getAccountName } from '@/locales/accountName';
import { describeFeedFailure, joinPhrases } from '@/locales/describeCaveats';
import { describeFailure } from '@/locales/describeError';
import { openSignInAgain } from '@/services/accountRoutes';

const MAX_NAMED_FEEDS = 3;

/** Returns the actions that resolve `caveats`. */
export function useCaveatFixes(caveats: readonly Caveat[]): MenuAction[] {
  const { t } = useTranslation(['mustRead', 'common']);
  const now = useCurrentMinute();
  const { engine } = useRuntime();
  const accounts = useAccounts() ?? [];

  function syncFeeds(feeds: readonly Feed[]): void {
    for (const accountId of new Set(feeds.map((feed) => feed.accountId)))
      void engine.syncAccount(accountId, 'manual');
  }

  function nameFeeds(feeds: readonly Feed[]): string {
    const titles = feeds.slice(0, MAX_NAMED_FEEDS).map((feed) => feed.title);
    const count = feeds.length - titles.length;
    return joinPhrases(count > 0 ? [...titles, t('fix.moreFeeds', { count })] : titles);
  }

  function buildAccountFix(caveat: AccountCaveat): MenuAction {
    const { id } = caveat.account;
    const account = getAccountName(caveat.account, accounts);
    const openAccount = (): void => router.navigate(`/account/${id}`);
    switch (caveat.kind) {
      case 'needsSignIn':
        return {
          label: t('fix.signIn', { account }),
          icon: 'lock-closed',
          tone: 'danger',
          onPress: () => openSignInAgain(caveat.account),
        };
      case 'syncing':
        return {
          label: t('fix.openAccount', { account }),
          hint: t('fix.syncingHint'),
          icon: 'sync',
          onPress: openAccount,
        };
      case 'rateLimited':
        return {
          label: t('fix.openAccount', { account }),
          hint: t('fix.rateLimitedHint'),
          icon: 'pause',
          tone: 'warning',
          onPress: openAccount,
        };
      default:
        return {
          label: t('fix.syncAccount', { account }),
          hint: caveat.kind === 'syncFailed' ? describeFailure(caveat.failure) : undefined,
          icon: 'sync',
          onPress: () => void engine.syncAccount(id, 'manual'),
        };
    }
  }

  function listFeedFixes(caveat: FeedCaveat): MenuAction[] {
    const { feeds } = caveat;
    const fix = { hint: nameFeeds(feeds), tone: 'warning', onPress: () => syncFeeds(feeds) } as const;
    if (caveat.kind === 'queuedFeeds') {
      const openIssues = { label: t('fix.openSyncIssues'), onPress: () => router.navigate('/sync-issues') };
      return [
        { ...fix, icon: 'cloud-upload', ...(caveat.hasFailed ? openIssues : { label: t('fix.sendNow') }) },
      ];
    }
    if (caveat.kind === 'uncheckedFeeds') return [{ ...fix, icon: 'time', label: t('fix.checkNow') }];
    if (feeds.length > MAX_NAMED_FEEDS)
      return [{ ...fix, icon: 'warning', label: t('fix.retryFeeds', { count: feeds.length }) }];
    return feeds.map((feed) => ({
      ...fix,
      icon: 'warning',
      label: t('fix.retryFeed', { feed: feed.title }),
      hint: describeFeedFailure(feed, now),
    }));
  }

  return caveats.flatMap((caveat): MenuAction | MenuAction[] => {
    if ('feeds' in caveat) return listFeedFixes(caveat);
    if ('account' in caveat) return buildAccountFix(caveat);
    return {
      label: t('common:retry'),
      hint: t('fix.offlineHint'),
      icon: 'cloud-offline',
      tone: 'warning',
      onPress: () => void engine.syncAllAccounts('manual'),
    };
  });
}
