import { escapeHtml } from '@riffle/feeds/html';
import { sanitizeHtml } from '@riffle/feeds/sanitize';
import type { ArticleSummary } from '@/domain/articles';
import { getHost } from '@/domain/urls';
import { i18n } from '@/locales';
import { formatDate } from '@/locales/format';

interface ArticleContent {
  /** Untrusted markup. */
  html: string;
  baseUrl: string;
  hasEntranceAnimation: boolean;
}

function renderHeader({ feedTitle, title, author, publishedAt }: ArticleSummary): string {
  const byline = [author, formatDate(publishedAt)].flatMap((part) =>
    part ? `<bdi>${escapeHtml(part)}</bdi>` : [],
  );
  return `<header>
<p class="source" dir="auto">${escapeHtml(feedTitle)}</p>
${title && `<h1 dir="auto">${escapeHtml(title)}</h1>`}
<p class="byline">${byline.join(' · ')}</p>
</header>`;
}

function renderFooter({ url }: ArticleSummary): string {
  if (url === null) return '';
  const label = i18n.t('reader:readOnSite', { host: getHost(url).replace(/^www\./, '') });
  return `<footer>${sanitizeHtml(`<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`, url)}</footer>`;
}

function renderContent({ imageUrl }: ArticleSummary, { html, baseUrl }: ArticleContent): string {
  const leadImage =
    imageUrl !== null && !/<img\b/i.test(html) ? `<p><img src="${escapeHtml(imageUrl)}" alt=""></p>` : '';
  return (
    sanitizeHtml(leadImage + html, baseUrl) || `<p class="note">${escapeHtml(i18n.t('reader:noContent'))}</p>`
  );
}

/** Returns the sanitised body of the article's document. Sanitised content has no class, `header`, `main` or `footer`. */
export function renderArticleMarkup(article: ArticleSummary, content: ArticleContent): string {
  return `<main lang="${i18n.language}" class="${content.hasEntranceAnimation ? 'entering' : ''}">
${renderHeader(article)}
<div class="content" dir="auto">${renderContent(article, content)}</div>
${renderFooter(article)}
</main>`;
}
