import { escapeHtml } from '../html.ts';
import { getUrlKey } from '../urls.ts';

export interface Attachment {
  url: string;
  kind: 'image' | 'audio' | 'video' | 'file';
}

/** Each attachment costs one search of the body, so the count is bounded to keep parsing linear. */
const MAX_ATTACHMENTS = 100;
const MEDIA_EXTENSIONS = [
  ['image', /\.(?:avif|gif|jpe?g|png|webp)(?:[?#]|$)/i],
  ['audio', /\.(?:aac|flac|m4a|mp3|oga|ogg|opus|wav)(?:[?#]|$)/i],
  ['video', /\.(?:m4v|mov|mp4|ogv|webm)(?:[?#]|$)/i],
] as const;

/** Classifies `url` by `mediaType` (a MIME type or a Media RSS medium), else by its file extension. */
export function createAttachment(url: string, mediaType: string): Attachment {
  const match =
    MEDIA_EXTENSIONS.find(([kind]) => mediaType.toLowerCase().startsWith(kind)) ??
    MEDIA_EXTENSIONS.find(([, extension]) => extension.test(url));
  return { url, kind: match?.[0] ?? 'file' };
}

export function findImageUrl(attachments: Attachment[]): string | null {
  return attachments.find(({ kind }) => kind === 'image')?.url ?? null;
}

function renderAttachment({ url, kind }: Attachment): string {
  const href = escapeHtml(url);
  const fileName = getUrlKey(url).replace(/\?.*/, '').split('/').pop() ?? url;
  const player = kind === 'file' ? '' : `<${kind} controls src="${href}"></${kind}><br>`;
  return `<p>${player}<a href="${href}">${escapeHtml(fileName)}</a></p>`;
}

/** Appends a player and a link for each attachment that `html` does not already refer to. */
export function appendAttachments(html: string, attachments: Attachment[]): string {
  const missing = new Map(
    attachments
      .filter(({ kind }) => kind !== 'image')
      .slice(0, MAX_ATTACHMENTS)
      .filter(({ url }) => !html.includes(`"${url}"`) && !html.includes(`"${escapeHtml(url)}"`))
      .map((attachment) => [attachment.url, renderAttachment(attachment)]),
  );
  return html + Array.from(missing.values()).join('');
}

export function renderImage(imageUrl: string | null): string {
  return imageUrl ? `<img src="${escapeHtml(imageUrl)}" alt="">` : '';
}

/** Renders a link to the page of a hosted video, with its thumbnail. */
export function renderVideoLink(pageUrl: string, imageUrl: string | null): string {
  const thumbnail = imageUrl ? `${renderImage(imageUrl)}<br>` : '';
  return `<p><a href="${escapeHtml(pageUrl)}">${thumbnail}${escapeHtml(getUrlKey(pageUrl))}</a></p>`;
}
