import { DURATION_MS, RADIUS, SIZE, SPACE, type Theme } from '@/theme';
import { CSS_FONT_STACKS } from '@/theme/typography';
import { SCROLLER_SELECTOR, TOP_BAR_HEIGHT } from './documentShell';

/** A percentage of this size also follows a browser's own font size setting. */
const BROWSER_FONT_SIZE = 16;
/** Clears the bottom toolbar and the home bar. */
const BOTTOM_PADDING = 128;

export interface ArticleStyleOptions {
  theme: Theme;
  /** The system's text scale. */
  fontScale: number;
  isHyphenated: boolean;
  isMotionReduced: boolean;
}

const LAYOUT_RULES = `
* { box-sizing: border-box; }
html {
  background: var(--page); color: var(--text);
  -webkit-text-size-adjust: 100%; -webkit-font-smoothing: antialiased;
  overflow-x: hidden; overscroll-behavior-x: none;
  scroll-padding: ${TOP_BAR_HEIGHT + SPACE.xl}px 0 ${BOTTOM_PADDING}px;
}
body { margin: 0; line-height: 1.6; overflow-wrap: break-word; }
main {
  max-width: min(${SIZE.contentWidth}px, 36rem + ${2 * SPACE.gutter}px); margin: 0 auto; overflow-x: clip;
  padding: ${TOP_BAR_HEIGHT + SPACE.xl}px ${SPACE.gutter}px ${BOTTOM_PADDING}px;
}
::selection { background: var(--accentTint); }
:focus-visible { outline: 2px solid var(--accentText); outline-offset: 2px; }

header { margin-bottom: 1.5rem; }
header:has(h1:dir(rtl)) { text-align: right; }
header p { margin: 0; font-size: max(0.8rem, 11px); line-height: 1.4; }
header h1 {
  margin: 0.3em 0 0.4em; font-size: max(1.2rem, min(1.65rem, 1rem + 4vw));
  line-height: 1.18; letter-spacing: -0.022em; text-wrap: pretty;
}
.source { color: var(--accentText); font-weight: 700; }
.byline, .note { color: var(--muted); }
footer { margin-top: 2rem; }
footer a {
  display: block; min-height: ${SIZE.touchTarget}px; padding: 14px ${SPACE.lg}px; border-radius: ${RADIUS.card}px;
  background: var(--accentTint); font-size: 0.88rem; font-weight: 700; text-align: center; text-decoration: none;
}
footer a:active { opacity: 0.65; }`;

const CONTENT_RULES = `
.content { -webkit-hyphens: var(--hyphens); hyphens: var(--hyphens); hyphenate-limit-chars: 7 3 3; }
.content :is(p, li, dd, h1, h2, h3, h4, h5, h6, figcaption):not([dir]) { unicode-bidi: plaintext; }
.content :is(h1, h2, h3, h4, h5, h6, code, kbd, samp, pre) { -webkit-hyphens: manual; hyphens: manual; }
.content :is(h1, h2, h3, h4, h5, h6) { margin: 1.7em 0 0.5em; font-size: 1rem; line-height: 1.28; }
.content :is(h1, h2) { font-size: 1.25rem; letter-spacing: -0.017em; }
.content h3 { font-size: 1.1rem; letter-spacing: -0.012em; }
p, ul, ol, dl, details, address { margin: 0 0 1em; }
figure, blockquote, pre, table { margin: 1.4rem 0; }
ul, ol { padding-inline-start: 1.5em; }
li { margin: 0.35em 0; }
li > :is(ul, ol) { margin-bottom: 0; }
::marker { color: var(--muted); }
dt, summary { font-weight: 700; }
dd { margin: 0 0 0.6em; margin-inline-start: 1em; }
a[href] { color: var(--accentText); text-decoration-thickness: 1px; text-underline-offset: 0.18em; }
sup, sub { font-size: 0.72em; line-height: 0; }
sup a[href] { margin: -0.8em -0.4em; padding: 0.8em 0.5em; font-weight: 700; text-decoration: none; }
mark { background: var(--warningTint); color: inherit; }
hr { width: 4rem; margin: 2.2rem auto; border: 0; border-top: 2px solid var(--border); }
blockquote { padding-inline-start: 1em; border-inline-start: 3px solid var(--accentText); }

img, video { max-width: 100%; height: auto; vertical-align: middle; }
figure img, p > img:only-child, video { border-radius: ${RADIUS.badge}px; }
audio { width: 100%; }
figure :is(img, video) { display: block; margin-inline: auto; }
figcaption, caption { margin: 0.6em 0; color: var(--muted); font-size: 0.82rem; line-height: 1.45; text-align: start; }

${SCROLLER_SELECTOR} { max-width: 100%; overflow-x: auto; overscroll-behavior-x: contain; }
code, kbd, samp, tt, pre { font-family: ${CSS_FONT_STACKS.mono}; font-size: 0.85em; }
code, kbd, pre { border: 1px solid var(--border); background: var(--card); }
code, kbd { padding: 0.1em 0.3em; border-radius: 0.35em; }
pre { padding: 0.9rem 1rem; border-radius: ${RADIUS.tile}px; line-height: 1.55; tab-size: 2; direction: ltr; }
pre code { padding: 0; border: 0; background: none; font-size: inherit; }
table {
  display: block; border-collapse: collapse;
  font-size: 0.88rem; font-variant-numeric: tabular-nums; line-height: 1.45;
  -webkit-hyphens: manual; hyphens: manual;
}
th, td { padding: 0.55em 0; padding-inline-end: 1.3em; vertical-align: top; }
th:not([align]) { text-align: start; }
tr + tr, thead + tbody { border-top: 1px solid var(--border); }
/* Newsletters nest tables for layout. */
table:has(table), table table, table:has(table) :is(tbody, tr, td) {
  margin: 0; padding: 0; border: 0; font-size: 1rem;
}`;

const MOTION_RULES = `
html { scroll-behavior: smooth; }
.entering { animation: enter ${DURATION_MS.sheetIn}ms ease-out; }
@keyframes enter { from { opacity: 0; transform: translateY(${SPACE.md}px); } }`;

export function buildArticleStyles({
  theme,
  fontScale,
  isHyphenated,
  isMotionReduced,
}: ArticleStyleOptions): string {
  const colorVariables = Object.entries(theme.colors).map(([name, color]) => `--${name}: ${color};`);
  const rootRule = `:root {
  ${colorVariables.join(' ')}
  --hyphens: ${isHyphenated ? 'auto' : 'manual'};
  color-scheme: ${theme.isDark ? 'dark' : 'light'};
  font-family: ${CSS_FONT_STACKS[theme.fontId]};
  font-size: ${(100 * theme.textSize * fontScale) / BROWSER_FONT_SIZE}%;
}`;
  return [rootRule, LAYOUT_RULES, CONTENT_RULES, isMotionReduced ? '' : MOTION_RULES].join('\n');
}
