const HOST = /^https?:\/\/(?:[^/?#]*@)?(\[[^\]]*\]|[^:/?#]*)/i;

/** Returns the host of an http(s) URL, without its port. `URL` would be much slower on a phone. */
export function getHost(url: string): string {
  return HOST.exec(url)?.[1]?.toLowerCase() ?? '';
}
