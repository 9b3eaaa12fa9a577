// `Date.parse` differs between JavaScript engines, so every accepted format is explicit.
import { getMonthNumber, ZONE_OFFSET_MINUTES } from './dateNames.ts';

type CalendarDate = [year: number, month: number, day: number];

const MAX_DATE_LENGTH = 100;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const UNIX_TIMESTAMP = /^\d{10}(?:\d{3})?$/;
const COMPACT_ISO = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d):?(\d\d):?(\d\d)?|$)/;
const TIME = /(\d{1,2}):(\d{1,2})(?::(\d{1,2})(?:[.,:](\d+))?)?(?: ?([ap])\.?m\b\.?)?/;
const NUMERIC_OFFSET = /^ ?(?:gmt|utc?|z)? ?([+-]) ?(\d{1,2}?):?(\d\d)?(?![\d/:-])/;
const YEAR_FIRST = /(\d{4}) ?[-/.年년] ?(\d{1,2})(?: ?[-/.月월] ?(\d{1,2}))?/;
const YEAR_LAST = /(?:^|\D)(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{4}|\d\d)/;
const WORD = /[a-z\u00c0-\u04ff]+/g;

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

function readNumericDate(text: string): CalendarDate | null {
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, separator, second, year = ''] = yearLast;
    const isMonthFirst = Number(second) > 12 || (separator === '/' && Number(first) <= 12);
    return [expandYear(year), Number(isMonthFirst ? first : second), Number(isMonthFirst ? second : first)];
  }
  const yearFirst = YEAR_FIRST.exec(text);
  return yearFirst && [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3] ?? 1)];
}

function readNamedMonthDate(text: string): CalendarDate | null {
  // The last match wins, because a leading weekday can resemble a month ("mar" is Tuesday in Spanish).
  const month = text.match(WORD)?.map(getMonthNumber).filter(Boolean).pop();
  const [first, second] = text.match(/\d+/g) ?? [];
  if (!month || !first) return null;
  if (first.length === 4) return [Number(first), month, Number(second ?? 1)];
  return second ? [expandYear(second), month, Number(first)] : null;
}

function getDayStart([year, month, day]: CalendarDate): number | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= 1000 && year <= 9999 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.getTime() : null;
}

function getTimeOfDay([, hours, minutes, seconds = '0', fraction = '0', meridiem]: RegExpExecArray):
  number | null {
  let hour = Number(hours);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  if (hour > 24 || Number(minutes) > 59 || Number(seconds) > 60) return null;
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3));
  return (hour * 60 + Number(minutes)) * MINUTE_MS + Number(seconds) * 1000 + milliseconds;
}

function getOffsetMinutes(textAfterTime: string): number {
  const offset = NUMERIC_OFFSET.exec(textAfterTime);
  if (offset) return (offset[1] === '-' ? -1 : 1) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0));
  return ZONE_OFFSET_MINUTES.get(textAfterTime.match(WORD)?.[0] ?? '') ?? 0;
}

function parseNormalizedDate(text: string): number | null {
  if (UNIX_TIMESTAMP.test(text)) return Number(text.padEnd(13, '0'));
  const time = TIME.exec(text);
  const textAfterTime = time ? text.slice(time.index + time[0].length) : '';
  const dateText = `${text.slice(0, time?.index)} ${textAfterTime.replace(NUMERIC_OFFSET, '').replace(/\(.*/, '')}`;
  const date = readNumericDate(dateText) ?? readNamedMonthDate(dateText);
  const dayStart = date && getDayStart(date);
  const timeOfDay = time ? getTimeOfDay(time) : 0;
  if (dayStart === null || timeOfDay === null) return null;
  return dayStart + timeOfDay - getOffsetMinutes(textAfterTime) * MINUTE_MS;
}

/**
 * Parses RFC 822, ISO 8601 and their common corruptions to epoch milliseconds. A date without a zone is UTC.
 * Returns null for an invalid date, and for the epoch itself, which generators emit for "no date".
 */
export function parseDate(value: string): number | null {
  if (value.length > MAX_DATE_LENGTH) return null;
  const text = value
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(
      COMPACT_ISO,
      (_match, year, month, day, hour = '0', minute = '0', second = '0') =>
        `${year}-${month}-${day} ${hour}:${minute}:${second}`,
    );
  const timestamp = parseNormalizedDate(text);
  return timestamp !== null && Math.abs(timestamp) >= DAY_MS ? timestamp : null;
}
