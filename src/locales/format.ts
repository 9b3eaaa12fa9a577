import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { i18n } from './index';

const AGE_UNITS = [
  ['year', 365 * millisecondsInDay],
  ['month', 30 * millisecondsInDay],
  ['day', millisecondsInDay],
  ['hour', millisecondsInHour],
  ['minute', millisecondsInMinute],
] as const;

/** `short` is "3h", `long` is "3 hours ago" and `duration` is "3 hours". */
type AgeStyle = 'short' | 'long' | 'duration';

const numberFormat = new Intl.NumberFormat(i18n.language);

/** Formats the time from `timestamp` to `now` (epoch milliseconds) in its largest whole unit. */
export function formatAge(timestamp: number, style: AgeStyle, now: number): string {
  for (const [unit, unitMs] of AGE_UNITS) {
    const count = Math.floor((now - timestamp) / unitMs);
    if (count < 1) continue;
    if (style === 'short') return i18n.t(`age.short.${unit}`, { count });
    const duration = i18n.t(`age.duration.${unit}`, { count });
    return style === 'long' ? i18n.t('age.long.past', { duration }) : duration;
  }
  return i18n.t(`age.${style}.now`);
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatDate(timestamp: number): string {
  return new Date(timestamp).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
