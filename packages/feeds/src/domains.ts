import { parse } from 'tldts';

/** Hosts that give each blog a subdomain but are not reliably in the Public Suffix List. */
const SHARED_BLOG_HOSTS = new Set(
  `bearblog.dev beehiiv.com blog.jp blogsome.com dreamwidth.org edublogs.org exblog.jp ghost.io hashnode.dev
  hatenablog.com hypotheses.org itch.io livejournal.com mataroa.blog medium.com micro.blog neocities.org
  over-blog.com pika.page posthaven.com prose.sh squarespace.com substack.com svbtle.com tistory.com tumblr.com
  typepad.com weblog.lol weebly.com wordpress.com writeas.com`.split(/\s+/),
);

/** Returns the domain that identifies the site of `url`, or null for an IP address or an invalid host. */
export function getSiteDomain(url: string): string | null {
  const { domain, subdomain } = parse(url, { allowPrivateDomains: true });
  if (!domain || !subdomain || !SHARED_BLOG_HOSTS.has(domain)) return domain;
  const blogName = subdomain.slice(subdomain.lastIndexOf('.') + 1);
  return blogName === 'www' ? domain : `${blogName}.${domain}`;
}
