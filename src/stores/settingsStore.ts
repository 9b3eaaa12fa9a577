import type { AppIconId } from '@/theme/appIcons';
import type { CustomTheme } from '@/theme/customTheme';
import type { ThemeId } from '@/theme/palettes';
import { DEFAULT_TEXT_SIZE, type FontId } from '@/theme/typography';
import { createPersistedStore } from './createPersistedStore';

export const LIST_LAYOUTS = ['full', 'compact', 'headlines'] as const;
export const RETENTION_DAYS = [45, 90, 365, null] as const;

export type ListLayout = (typeof LIST_LAYOUTS)[number];

export interface Settings {
  themeId: ThemeId;
  customTheme: CustomTheme | null;
  /** The reading font. An active custom theme overrides it, so read the one in effect from `useTheme`. */
  fontId: FontId;
  /** The reading size in points. */
  textSize: number;
  layout: ListLayout;
  markOnScroll: boolean;
  hideToolbars: boolean;
  /** The user's own choice. `useReducedMotion` also covers the system setting. */
  reduceMotion: boolean;
  disableSwipe: boolean;
  disableHyphens: boolean;
  disablePullRefresh: boolean;
  appIcon: AppIconId;
  blockedDomains: string[];
  /** Days that read articles are kept after arrival; `null` keeps them indefinitely. */
  retentionDays: (typeof RETENTION_DAYS)[number];
  keepMustReadUnread: boolean;
  /** Overrides the build's backend URL. `getApiUrl` returns the one in effect. */
  apiUrl: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  themeId: 'system',
  customTheme: null,
  fontId: 'inter',
  textSize: DEFAULT_TEXT_SIZE,
  layout: 'full',
  markOnScroll: false,
  hideToolbars: true,
  reduceMotion: false,
  disableSwipe: false,
  disableHyphens: false,
  disablePullRefresh: false,
  appIcon: 'default',
  blockedDomains: [
    'news.ycombinator.com',
    'bsky.app',
    'facebook.com',
    'instagram.com',
    'linkedin.com',
    'pinterest.com',
    'reddit.com',
    't.co',
    'threads.com',
    'threads.net',
    'tiktok.com',
    'twitter.com',
    'x.com',
  ],
  retentionDays: 90,
  keepMustReadUnread: false,
  apiUrl: null,
};

export const useSettingsStore = createPersistedStore<Settings>(
  { name: 'settings', version: 1 },
  () => DEFAULT_SETTINGS,
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
