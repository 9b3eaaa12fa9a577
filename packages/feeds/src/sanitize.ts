import { FilterXSS } from 'xss';
import { ALLOWED_ATTRIBUTES } from './markup/allowList.ts';
import { rewriteHtml } from './markup/rewrite.ts';

const URL_ATTRIBUTES = new Set(['href', 'src', 'srcset', 'poster']);
const SAFE_URL = /^(?:https?:\/\/|mailto:|tel:|#|data:image\/(?!svg))/i;

const filter = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_ATTRIBUTES),
  stripIgnoreTag: true,
  safeAttrValue: (_tag, name, value) =>
    URL_ATTRIBUTES.has(name) && !SAFE_URL.test(value) ? '' : value.replace(/["<>]/g, ''),
});

/**
 * Returns markup that cannot run script, submit a form or restyle the page that contains it.
 * The filter runs last, so no rewrite can introduce anything outside the allow-list.
 */
export function sanitizeHtml(html: string, baseUrl: string): string {
  return filter.process(rewriteHtml(html, baseUrl)).trim();
}
