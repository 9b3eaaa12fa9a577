import { getUrlKey } from '@riffle/feeds/urls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/primitives/Notice';
import { RowGroup } from '@/components/primitives/RowGroup';
import { RadioRow, ValueRow } from '@/components/primitives/Rows';
import { useAccounts } from '@/hooks/useAccounts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getAccountName } from '@/locales/accountName';
import { describeFailure } from '@/locales/describeError';
import type { FeedCandidate, FeedSearch } from './useFeedSearch';

interface FeedPreviewProps {
  search: FeedSearch;
  candidate: FeedCandidate;
  accountId: number;
}

function SubscribedNotice({ candidate, accountId }: Omit<FeedPreviewProps, 'search'>): ReactNode {
  const { t } = useTranslation('subscribe');
  const accounts = useAccounts() ?? [];
  const { subscriptions, isSubscribed } = candidate;
  const feed = subscriptions.find((subscription) => subscription.accountId === accountId) ?? subscriptions[0];
  const account = accounts.find(({ id }) => id === feed?.accountId);
  if (!feed || !account) return null;
  const values = { account: getAccountName(account, accounts), title: feed.title };
  return (
    <Notice
      tone={isSubscribed ? 'success' : 'neutral'}
      message={t(isSubscribed ? 'alreadyHere' : 'alreadyElsewhere', values)}
    />
  );
}

/** Shows the selected `candidate`, among the others if there are several. */
export function FeedPreview({ search, candidate, accountId }: FeedPreviewProps): ReactNode {
  const { t } = useTranslation('subscribe');
  const { candidates, connectionFailure } = search;
  useAnnouncement(
    connectionFailure ? undefined : t('found', { count: candidates.length, title: candidate.title }),
  );

  return (
    <>
      {connectionFailure && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={describeFailure(connectionFailure)}
          message={t('unchecked')}
        />
      )}
      {candidates.length > 1 ? (
        <RowGroup role="radiogroup" title={t('choose')}>
          {candidates.map((option) => (
            <RadioRow
              key={option.feed.feedUrl}
              label={option.title}
              hint={getUrlKey(option.feed.feedUrl)}
              badge={option.isSubscribed ? t('following') : undefined}
              tone="success"
              checked={option === candidate}
              onPress={() => search.selectFeed(option.feed.feedUrl)}
            />
          ))}
        </RowGroup>
      ) : (
        <RowGroup>
          <ValueRow
            icon="logo-rss"
            label={candidate.title}
            hint={connectionFailure ? undefined : getUrlKey(candidate.feed.feedUrl)}
            testID="feed-preview"
          />
        </RowGroup>
      )}
      <SubscribedNotice candidate={candidate} accountId={accountId} />
    </>
  );
}
