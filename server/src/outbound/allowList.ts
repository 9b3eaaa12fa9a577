import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

/** `service` is a sync or mail server; `content` is a feed, page or image. */
export type OutboundPurpose = 'service' | 'content';

/** The private hosts that may be reached. An entry is a CIDR range, or a host name or address with an optional port. */
export type AllowLists = Record<OutboundPurpose, readonly string[]>;

export type OutboundPolicy = (callerAddress: string) => AllowLists;

interface AllowListEntry {
  /** A lower-case host name, an IP address or a CIDR range. */
  host: string;
  port: number | null;
}

const HOST_AND_PORT = /^(?:\[([\da-f:.]+)\]|([\w.-]+))(?::(\d{1,5}))?$/;

/** Returns `null` if `text` is not a valid entry. */
export function parseAllowListEntry(text: string): AllowListEntry | null {
  if (isIP(text) || (text.includes('/') && ipaddr.isValidCIDR(text))) return { host: text, port: null };
  const [, ipv6Address, name, port] = HOST_AND_PORT.exec(text.toLowerCase()) ?? [];
  const host = ipv6Address ?? name;
  return host ? { host, port: port ? Number(port) : null } : null;
}

/** Returns the CIDR ranges, besides the public ones, that `allowList` lets `hostname` resolve to on `port`. */
export function getAllowedRanges(allowList: readonly string[], hostname: string, port: number): string[] {
  return allowList.map(parseAllowListEntry).flatMap((entry) => {
    if (!entry || (entry.port !== null && entry.port !== port)) return [];
    if (entry.host.includes('/')) return [entry.host];
    const family = isIP(entry.host);
    if (family) return [`${entry.host}/${family === 4 ? 32 : 128}`];
    return entry.host === hostname.toLowerCase() ? ['0.0.0.0/0', '::/0'] : [];
  });
}

export function isAddressInRanges(address: string, ranges: readonly string[]): boolean {
  const parsed = ipaddr.parse(address);
  return ranges
    .map((range) => ipaddr.parseCIDR(range))
    .some(
      ([network, prefixLength]) => network.kind() === parsed.kind() && parsed.match(network, prefixLength),
    );
}
