import { router } from 'expo-router';
import type { Account } from '@/domain/accounts';

export function openSignInAgain({ id, service }: Account): void {
  router.navigate({ pathname: '/account/sign-in', params: { service, accountId: id } });
}
