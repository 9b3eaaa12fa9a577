import { Redirect, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { AddFeedSheet } from '@/components/subscribe/AddFeedSheet';
import { NoAccountSheet } from '@/components/subscribe/NoAccountSheet';
import { useFeedAccounts } from '@/hooks/useAccounts';
import { useGate } from '@/hooks/useGate';

/** Free with a `url` parameter, which inbound links carry; premium without. */
export default function SubscribeRoute(): ReactNode {
  // `useLocalSearchParams` decodes a second time, which would corrupt a URL's own percent escapes.
  const { url }: { url?: string | string[] } = useRoute().params ?? {};
  const linkUrl = [url].flat()[0]?.trim() ?? '';
  const accounts = useFeedAccounts();
  const { canEdit } = useGate('addFeed');
  if (!accounts) return null;

  const [firstAccount] = accounts;
  if (!firstAccount) return <NoAccountSheet linkUrl={linkUrl} />;
  if (!linkUrl && !canEdit)
    return <Redirect href={{ pathname: '/premium', params: { feature: 'addFeed' } }} />;
  return (
    <AddFeedSheet key={linkUrl} accounts={accounts} defaultAccountId={firstAccount.id} linkUrl={linkUrl} />
  );
}
