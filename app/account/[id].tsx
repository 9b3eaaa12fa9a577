import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountScreen } from '@/components/accounts/AccountScreen';

export default function AccountRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccountScreen accountId={Number(id)} />;
}
