import { SERVICE_IDS } from '@riffle/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/components/accounts/SignInScreen';
import { useAccounts } from '@/hooks/useAccounts';

export default function SignInRoute(): ReactNode {
  const params = useLocalSearchParams<{ service?: string; accountId?: string }>();
  const accounts = useAccounts();
  const service = SERVICE_IDS.find((id) => id === params.service);
  if (!service) return <Redirect href="/account/add" />;
  if (!accounts) return null;

  const account = accounts.find(
    (candidate) => candidate.id === Number(params.accountId) && candidate.service === service,
  );
  return <SignInScreen key={account?.id ?? service} service={service} account={account} />;
}
