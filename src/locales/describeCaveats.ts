import type { Account } from '@/domain/accounts';
import type { Caveat, MustReadStatus } from '@/domain/mustReadStatus';
import type { Feed } from '@/domain/tree';
import { getAccountName } from './accountName';
import { describeFailure } from './describeError';
import { formatAge } from './format';
import { i18n } from './index';

/** Joins phrases as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return i18n.t('mustRead:conjunction', { first: phrases.slice(0, -1).join(', '), last: phrases.at(-1) });
}

function describeCaveat(caveat: Caveat, accounts: readonly Account[], now: number): string {
  if (caveat.kind === 'offline') return i18n.t('mustRead:caveat.offline');
  if ('feeds' in caveat) return i18n.t(`mustRead:caveat.${caveat.kind}`, { count: caveat.feeds.length });
  return i18n.t(`mustRead:caveat.${caveat.kind}`, {
    account: getAccountName(caveat.account, accounts),
    age: caveat.kind === 'stale' ? formatAge(caveat.lastSyncAt, 'long', now) : undefined,
  });
}

/** Returns a clause such as "Feedbin needs sign-in and 1 feed is failing". */
export function describeCaveats(
  caveats: readonly Caveat[],
  accounts: readonly Account[],
  now: number,
): string {
  return joinPhrases(caveats.map((caveat) => describeCaveat(caveat, accounts, now)));
}

export function describeLastCheck({ feedCount, checkedAt }: MustReadStatus, now: number): string {
  if (checkedAt === null) return '';
  return i18n.t('mustRead:status.checked', { count: feedCount, age: formatAge(checkedAt, 'long', now) });
}

/** Gives the cause and the last success of a failing feed; `undefined` for a healthy one. */
export function describeFeedFailure({ lastFailure, lastSuccessAt }: Feed, now: number): string | undefined {
  if (!lastFailure) return undefined;
  const lastSuccess =
    lastSuccessAt === null
      ? i18n.t('sources:failing.noSuccess')
      : i18n.t('sources:failing.lastSuccess', { age: formatAge(lastSuccessAt, 'long', now) });
  return `${describeFailure(lastFailure)} ${lastSuccess}`;
}
