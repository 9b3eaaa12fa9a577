export const TEMPLATE_TOKENS = ['{url}', '{title}', '{url_encoded}'] as const;

export type ShareActionKind = 'url' | 'email';

export interface ShareActionContent {
  kind: ShareActionKind;
  name: string;
  /** The URL of a URL action, or the body of an email. */
  template: string;
  /** Empty for a URL action. */
  subject: string;
}

export interface ShareAction extends ShareActionContent {
  id: number;
}

export interface SharedLink {
  url: string;
  title: string;
}

export interface EmailContent {
  subject: string;
  body: string;
}

export const SHARE_ACTION_KINDS = ['url', 'email'] as const;
export const SHARE_ACTION_FEATURES = { url: 'urlActions', email: 'emailTemplates' } as const;

/** Braces around a double quote are JSON, which some apps take in their URLs. */
const TOKEN_PATTERN = /\{[^{}"]*\}/g;
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):/i;
/** These run script, read local data or start an arbitrary Android component. */
const FORBIDDEN_SCHEMES = new Set(
  'about blob content data file filesystem intent javascript vbscript view-source'.split(' '),
);

export function findUnknownToken(template: string): string | undefined {
  return template.match(TOKEN_PATTERN)?.find((token) => !TEMPLATE_TOKENS.some((known) => known === token));
}

/** The scheme must be literal text, so that no article can choose it. */
export function findUrlTemplateError(
  template: string,
): 'missingSeparator' | 'missingScheme' | 'forbiddenScheme' | undefined {
  if (!template.includes('://')) return 'missingSeparator';
  const scheme = SCHEME_PATTERN.exec(template)?.[1];
  if (scheme === undefined) return 'missingScheme';
  return FORBIDDEN_SCHEMES.has(scheme.toLowerCase()) ? 'forbiddenScheme' : undefined;
}

/** Replaces in one pass, so that a token inside a title stays text. */
function fillTemplate(template: string, { url, title }: SharedLink): string {
  const values: Record<string, string> = {
    '{url}': url,
    '{title}': title,
    '{url_encoded}': encodeURIComponent(url),
  };
  return template.replace(TOKEN_PATTERN, (token) => values[token] ?? token);
}

export function buildActionUrl(template: string, { url, title }: SharedLink): string {
  return fillTemplate(template, { url, title: encodeURIComponent(title) }).replace(/\s/g, encodeURIComponent);
}

export function buildEmail(
  { subject, template }: Pick<ShareActionContent, 'subject' | 'template'>,
  link: SharedLink,
): EmailContent {
  return { subject: fillTemplate(subject, link).replace(/\s+/g, ' '), body: fillTemplate(template, link) };
}

export function buildMailtoUrl({ subject, body }: EmailContent): string {
  // RFC 6068 requires CRLF line breaks.
  return `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`;
}

/** Compares what two actions do, whatever their names. */
export function isSameAction(first: ShareActionContent, second: ShareActionContent): boolean {
  return first.kind === second.kind && first.template === second.template && first.subject === second.subject;
}
