import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OpmlScreen } from '@/components/opml/OpmlScreen';

export default function OpmlRoute(): ReactNode {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <OpmlScreen accountId={accountId ? Number(accountId) : undefined} />;
}
