import { getUrlKey } from '../urls.ts';

const YOUTUBE_FEED = 'https://www.youtube.com/feeds/videos.xml';

/** Each pattern matches a whole `getUrlKey` result; the templates are its replacements. The first match wins. */
const KNOWN_SITES: [pattern: RegExp, templates: string[]][] = [
  [/^(?:m\.)?youtube\.com\/channel\/([\w-]+).*/, [`${YOUTUBE_FEED}?channel_id=$1`]],
  [/^(?:m\.)?youtube\.com\/user\/([\w-]+).*/, [`${YOUTUBE_FEED}?user=$1`]],
  [/^(?:m\.)?youtube\.com\/\w+\?(?:.*&)?list=([\w-]+).*/, [`${YOUTUBE_FEED}?playlist_id=$1`]],
  [/^(?:\w+\.)?reddit\.com\/r\/([\w+]+).*/, ['https://www.reddit.com/r/$1/.rss']],
  [/^(?:\w+\.)?reddit\.com\/u(?:ser)?\/([\w-]+).*/, ['https://www.reddit.com/user/$1/.rss']],
  [/^github\.com\/([\w-]+\/[\w.-]+)\/(releases|tags|commits)$/, ['https://github.com/$1/$2.atom']],
  [
    /^github\.com\/([\w-]+\/[\w.-]+).*/,
    ['https://github.com/$1/releases.atom', 'https://github.com/$1/commits.atom'],
  ],
  [/^github\.com\/([\w-]+)(?:\?.*)?$/, ['https://github.com/$1.atom']],
  [/^medium\.com\/(?!feed\/)((?:tag\/)?[@\w.-]+).*/, ['https://medium.com/feed/$1']],
  [/^bsky\.app\/profile\/([\w.:-]+).*/, ['https://bsky.app/profile/$1/rss']],
];

/** Returns the feed URLs of sites whose pages do not advertise them or refuse automated requests. */
export function getKnownSiteFeedUrls(pageUrl: string): string[] {
  const key = getUrlKey(pageUrl);
  const site = KNOWN_SITES.find(([pattern]) => pattern.test(key));
  if (!site) return [];
  const [pattern, templates] = site;
  return templates.map((template) => key.replace(pattern, template));
}
