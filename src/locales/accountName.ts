import { SERVICES } from '@riffle/contract';
import type { Account, AccountService } from '@/domain/accounts';
import { getHost } from '@/domain/urls';
import { i18n } from './index';

export function getServiceName(service: AccountService): string {
  return service === 'local' ? i18n.t('common:localAccount') : SERVICES[service].name;
}

/** Returns the service's name, with the user or server where `accounts` holds several on that service. */
export function getAccountName(account: Account, accounts: readonly Account[]): string {
  const name = getServiceName(account.service);
  const others = accounts.filter(({ id, service }) => id !== account.id && service === account.service);
  if (others.length === 0) return name;
  const isUsernameShared = others.some(({ username }) => username === account.username);
  return `${name} (${isUsernameShared ? getHost(account.serverUrl ?? '') : account.username})`;
}
