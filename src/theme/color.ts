// Every colour in this module is `#RRGGBB`.

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
/** WCAG 2 level AA for body text. */
export const MIN_CONTRAST = 4.5;

const ADJUSTMENT_STEP_COUNT = 20;

/** Parses three or six hex digits, with or without `#`. Returns `null` for any other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

function parseChannels(color: string): [number, number, number] {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

export function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

export function getContrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Interpolates from `start` (`fraction` 0) to `end` (`fraction` 1). */
export function mixColors(start: string, end: string, fraction: number): string {
  const startChannels = parseChannels(start);
  const endChannels = parseChannels(end);
  const digits = ([0, 1, 2] as const).map((index) => {
    const channel = Math.round(startChannels[index] * (1 - fraction) + endChannels[index] * fraction);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${digits.join('').toUpperCase()}`;
}

/** Moves `color` towards `limit` until it has the minimum contrast with each of `others`. */
export function ensureContrast(color: string, others: string[], limit: string): string {
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step++) {
    const candidate = mixColors(color, limit, step / ADJUSTMENT_STEP_COUNT);
    if (others.every((other) => getContrast(candidate, other) >= MIN_CONTRAST)) return candidate;
  }
  return limit;
}
