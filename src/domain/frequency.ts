import { DAY_MS } from './time';

const WINDOW_DAYS = 30;
const MIN_ARTICLES_TO_SCALE = 5;

export const FREQUENCY_WINDOW_MS = WINDOW_DAYS * DAY_MS;
export const HIGH_FREQUENCY_MIN_POSTS = 30;
export const LOW_FREQUENCY_MAX_POSTS = 4;

/** A busy feed lists only its last few days, so a history shorter than the window is scaled up. */
export function computePostsPer30Days(recentCount: number, oldestPublishedAt: number, now: number): number {
  const historyDays = (now - oldestPublishedAt) / DAY_MS;
  if (recentCount < MIN_ARTICLES_TO_SCALE || historyDays >= WINDOW_DAYS) return recentCount;
  return Math.floor(Math.max(recentCount, ((recentCount - 1) * WINDOW_DAYS) / Math.max(historyDays, 1)));
}
