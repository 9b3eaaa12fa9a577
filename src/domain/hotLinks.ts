import { HOUR_MS } from './time';

export const HOT_LINK_WINDOW_MS = 48 * HOUR_MS;

export interface OutboundLink {
  url: string;
  /** The block list matches on this, so that it can name a subdomain. */
  host: string;
  /** The site that the link counts towards. */
  domain: string;
}

export interface HotLink {
  domain: string;
  /** Distinct feeds that link to the domain; the ranking key. */
  feedCount: number;
  linkCount: number;
  /** The page that the most feeds link to. */
  topUrl: string;
}
