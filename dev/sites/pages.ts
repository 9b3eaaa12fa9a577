import { escapeUTF8 } from 'entities/escape';
import { listSiteFeeds, type SampleArticle, type SampleFeed } from './articles.ts';
import { SAMPLE_SITES } from './catalog.ts';
import { FEED_FORMATS } from './feeds.ts';

interface Page {
  title: string;
  body: string;
  head?: string;
  hue?: number;
}

function renderPage({ title, body, head = '', hue = 262 }: Page): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeUTF8(title)}</title>
${head}
<style>
  html { color-scheme: light dark; border-top: 6px solid hsl(${hue} 55% 42%); background: Canvas; }
  body { max-width: 40rem; margin: 0 auto; padding: 1.25rem; font: 1.1rem/1.6 Georgia, serif; }
  h1, h2, nav { font-family: system-ui, sans-serif; line-height: 1.2; font-weight: 700; }
  a { color: light-dark(hsl(${hue} 65% 30%), hsl(${hue} 70% 76%)); }
  img { max-width: 100%; height: auto; border-radius: 6px; }
  li { margin-block: 0.6rem; }
  footer { margin-top: 3rem; font-size: 0.85rem; }
</style>
</head>
<body>${body}<footer>A fictional site for developing Riffle.</footer></body>
</html>`;
}

function renderLinkList(links: { link: string; title: string }[]): string {
  return `<ul>${links.map(({ link, title }) => `<li><a href="${escapeUTF8(link)}">${escapeUTF8(title)}</a></li>`).join('')}</ul>`;
}

export function renderIndexPage(): string {
  const links = SAMPLE_SITES.map(({ slug, title }) => ({ link: `/${slug}/`, title }));
  const list = renderLinkList([...links, { link: '/no-feed/', title: 'The Noticeboard (has no feed)' }]);
  return renderPage({ title: 'Sample sites', body: `<main><h1>Sample sites</h1>${list}</main>` });
}

export function renderPageWithoutFeed(): string {
  const body = '<main><h1>The Noticeboard</h1><p>Notices go up on paper. This site has no feed.</p></main>';
  return renderPage({ title: 'The Noticeboard', body });
}

export function renderHomePage(feed: SampleFeed): string {
  const { title, tagline, format, hue } = feed.site;
  const linkTags = listSiteFeeds(feed).map(
    (siteFeed) =>
      `<link rel="alternate" type="${FEED_FORMATS[format].contentType}" title="${escapeUTF8(siteFeed.title)}" href="${new URL(siteFeed.feedUrl).pathname}">`,
  );
  const body = `<main><h1>${escapeUTF8(title)}</h1><p>${escapeUTF8(tagline)}</p>${renderLinkList(feed.articles)}</main>`;
  return renderPage({ title, hue, head: linkTags.join('\n'), body });
}

/** Article pages declare no feed, so discovery has to find it through the site's home page. */
export function renderArticlePage({ site, siteUrl }: SampleFeed, article: SampleArticle): string {
  const body = `<nav><a href="${escapeUTF8(siteUrl)}">${escapeUTF8(site.title)}</a></nav>
<main><article><h1>${escapeUTF8(article.title)}</h1>${article.pageHtml}</article></main>`;
  return renderPage({ title: article.title, hue: site.hue, body });
}
