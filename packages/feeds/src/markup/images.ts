import { resolveHttpUrl } from '../urls.ts';
import type { Attributes } from './tags.ts';

export interface ImageCandidate {
  url: string;
  /** A width or density such as "640w" or "2x"; empty when absent. */
  descriptor: string;
}

const TRACKER_URL =
  /^https?:\/\/(?:(?:pixel|stats)\.(?:wp|wordpress|quantserve)\.com\/|feed[\w.]+\/~(?:r|ff?)\/|medium\.com\/_\/stat|[\w.-]{0,40}(?:doubleclick\.net|feedsportal\.com|google-analytics\.com|pheedo\.com|assets\.feedblitz\.com|met\.vgwort\.de)\/)/;
const SRCSET_CANDIDATE = /([^\s,]\S*?)(?:,(?=\s|$)|\s+([^,]*)|$)/g;
const SRCSET_DESCRIPTOR = /^(?:[\d.]+[wx])?$/;

/** Whether the declared width or height is at most `pixels`. */
export function isDeclaredWithin(attributes: Attributes, pixels: number): boolean {
  return [attributes.width, attributes.height].some(
    (size) => size && Number(size.replace('px', '')) <= pixels,
  );
}

export function isTrackingPixel(attributes: Attributes, url: string): boolean {
  return isDeclaredWithin(attributes, 2) || TRACKER_URL.test(url);
}

export function getImageCandidates(attributes: Attributes, baseUrl: string): ImageCandidate[] {
  const srcset = attributes['data-srcset'] || attributes['data-lazy-srcset'] || attributes.srcset || '';
  return Array.from(srcset.matchAll(SRCSET_CANDIDATE)).flatMap((match) => {
    const url = resolveHttpUrl(match[1], baseUrl);
    const descriptor = match[2]?.trim() ?? '';
    return url && SRCSET_DESCRIPTOR.test(descriptor) ? [{ url, descriptor }] : [];
  });
}

/** Returns the URL of an `<img>`. Lazy-loading attributes take precedence, since `src` is then a placeholder. */
export function getImageUrl(attributes: Attributes, baseUrl: string): string | null {
  const lazySource = attributes['data-src'] || attributes['data-lazy-src'] || attributes['data-original'];
  return (
    resolveHttpUrl(lazySource, baseUrl) ??
    resolveHttpUrl(attributes.src, baseUrl) ??
    getImageCandidates(attributes, baseUrl)[0]?.url ??
    null
  );
}
