import { resolveHttpUrl } from '@riffle/feeds/urls';

import { getHost } from './urls';

const DOMAIN = /^(?=.{1,253}$)(?:[a-z0-9_-]+\.)+[a-z][a-z0-9-]+$/;

/** Returns the block list entry for a typed site name or pasted address, or `null` if `typed` names no site. */
export function parseBlockedDomain(typed: string): string | null {
  const address = typed.trim().replace(/^\*?\./, '');
  const url = resolveHttpUrl(address.includes('://') ? address : `https://${address}`);
  const domain = getHost(url ?? '').replace(/^www\.|\.$/g, '');
  return DOMAIN.test(domain) ? domain : null;
}

/** Returns the entry that already blocks `domain`: itself or a parent domain. */
export function findBlockingDomain(domain: string, blockedDomains: readonly string[]): string | undefined {
  return blockedDomains.find((blocked) => `.${domain}`.endsWith(`.${blocked}`));
}
