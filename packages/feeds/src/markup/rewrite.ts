import { Parser } from 'htmlparser2';
import { escapeHtml } from '../html.ts';
import { getUrlKey, resolveHttpUrl } from '../urls.ts';
import { ALLOWED_ATTRIBUTES, DISCARDED_TAGS } from './allowList.ts';
import { getImageCandidates, getImageUrl, isTrackingPixel } from './images.ts';
import type { Attributes } from './tags.ts';

/** Tags nested deeper than this are dropped and their text is kept. */
const MAX_RENDERED_DEPTH = 200;
const VOID_TAGS = new Set(['br', 'hr', 'img', 'source', 'wbr']);
/** Rendered as `<div>`: they keep their line breaks without matching the styles of the surrounding page. */
const GENERIC_BLOCK_TAGS = new Set(['center', 'fieldset', 'footer', 'form', 'header', 'main', 'nav']);
const INLINE_RASTER_IMAGE = /^data:image\/(?:png|jpeg|gif|webp|avif);base64,[\w+/=\s]+$/;
const ANCHOR_TARGET = /\s(?:id|name)=["']?([^\s"'>]+)/gi;

function getEmbedPageUrl(url: string): string {
  return url
    .replace(
      /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/(?:embed|v)\/(?!videoseries)([\w-]+).*/,
      'https://www.youtube.com/watch?v=$1',
    )
    .replace(/^https?:\/\/player\.vimeo\.com\/video\/(\d+)\b(?!.*[?&]h=).*/, 'https://vimeo.com/$1');
}

function renderEmbedLink(attributes: Attributes, baseUrl: string): string {
  const source = resolveHttpUrl(attributes['data-src'] || attributes.src, baseUrl);
  if (!source || isTrackingPixel(attributes, source)) return '';
  const url = getEmbedPageUrl(source);
  const label = attributes.title?.trim() || getUrlKey(url).slice(0, 80);
  return `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

function renderOpenTag(name: string, attributes: Attributes): string {
  const rendered = (ALLOWED_ATTRIBUTES.get(name) ?? []).map((attribute) => {
    const value = attributes[attribute];
    return value === undefined ? '' : ` ${attribute}="${escapeHtml(value)}"`;
  });
  return `<${name}${rendered.join('')}>`;
}

class HtmlRewriter {
  private output = '';
  /** One entry for each open source element: the markup to emit when it closes. */
  private readonly closingTags: string[] = [];
  private discardedDepth = 0;
  private noscriptDepth = 0;
  private previousImageUrl: string | null = null;
  private readonly anchorTargets: Set<string | undefined>;
  private readonly html: string;
  private readonly baseUrl: string;

  constructor(html: string, baseUrl: string) {
    this.html = html;
    this.baseUrl = baseUrl;
    this.anchorTargets = new Set(Array.from(html.matchAll(ANCHOR_TARGET), (match) => match[1]));
  }

  render(): string {
    new Parser(
      {
        onopentag: (name, attributes) => this.openElement(name, attributes),
        onclosetag: (name) => this.closeElement(name),
        ontext: (text) => {
          if (this.discardedDepth === 0) this.output += escapeHtml(text);
        },
      },
      { recognizeSelfClosing: true },
    ).end(this.html);
    return this.output;
  }

  private openElement(sourceName: string, sourceAttributes: Attributes): void {
    if (this.discardedDepth === 0 && (sourceName === 'iframe' || sourceName === 'embed')) {
      this.output += renderEmbedLink(sourceAttributes, this.baseUrl);
    }
    if (this.discardedDepth > 0 || DISCARDED_TAGS.has(sourceName)) {
      this.discardedDepth += 1;
      return;
    }
    if (sourceName === 'noscript') this.noscriptDepth += 1;
    const name = GENERIC_BLOCK_TAGS.has(sourceName) ? 'div' : sourceName;
    const isAllowed = ALLOWED_ATTRIBUTES.has(name) && this.closingTags.length < MAX_RENDERED_DEPTH;
    const attributes = isAllowed ? this.rewriteAttributes(name, sourceAttributes) : null;
    if (attributes) this.output += renderOpenTag(name, attributes);
    this.closingTags.push(attributes && !VOID_TAGS.has(name) ? `</${name}>` : '');
  }

  private closeElement(sourceName: string): void {
    if (this.discardedDepth > 0) {
      this.discardedDepth -= 1;
      return;
    }
    if (sourceName === 'noscript') this.noscriptDepth -= 1;
    this.output += this.closingTags.pop() ?? '';
  }

  /** Returns null when the element must be dropped. */
  private rewriteAttributes(name: string, attributes: Attributes): Attributes | null {
    switch (name) {
      case 'a':
        return {
          ...attributes,
          id: attributes.id ?? attributes.name,
          href: this.rewriteHref(attributes.href),
        };
      case 'img':
        return this.rewriteImage(attributes);
      case 'audio':
      case 'video':
      case 'source':
        return {
          ...attributes,
          src: resolveHttpUrl(attributes.src, this.baseUrl) ?? undefined,
          poster: resolveHttpUrl(attributes.poster, this.baseUrl) ?? undefined,
          srcset: this.rewriteSrcset(attributes),
          controls: '',
          playsinline: '',
          preload: 'none',
        };
      default:
        return attributes;
    }
  }

  private rewriteHref(href = ''): string | undefined {
    const trimmed = href.trim();
    if (/^(?:mailto|tel):/i.test(trimmed)) return trimmed;
    const url = resolveHttpUrl(trimmed, this.baseUrl);
    const [address, fragment] = trimmed.split('#', 2);
    const isSamePage = address === '' || (url !== null && getUrlKey(url) === getUrlKey(this.baseUrl));
    return fragment && isSamePage && this.anchorTargets.has(fragment) ? `#${fragment}` : (url ?? undefined);
  }

  private rewriteImage(attributes: Attributes): Attributes | null {
    const src = getImageUrl(attributes, this.baseUrl) ?? attributes.src?.match(INLINE_RASTER_IMAGE)?.[0];
    if (!src || isTrackingPixel(attributes, src)) return null;
    // Lazy-loading scripts repeat each image inside <noscript>.
    if (this.noscriptDepth > 0 && src === this.previousImageUrl) return null;
    this.previousImageUrl = src;
    return { ...attributes, src, srcset: this.rewriteSrcset(attributes) };
  }

  private rewriteSrcset(attributes: Attributes): string | undefined {
    const candidates = getImageCandidates(attributes, this.baseUrl);
    return candidates.map(({ url, descriptor }) => `${url} ${descriptor}`.trim()).join(', ') || undefined;
  }
}

/** Returns balanced markup with absolute URLs, lazy images resolved and embeds replaced by links. */
export function rewriteHtml(html: string, baseUrl: string): string {
  return new HtmlRewriter(html, baseUrl).render();
}
