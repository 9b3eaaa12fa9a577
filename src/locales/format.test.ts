import { expect, test } from 'vitest';
import { formatAge } from './format';

const NOW = Date.UTC(2027, 0, 1);
const MINUTES_PER_DAY = 24 * 60;

test.each([
  [-5, 'now', 'just now'],
  [0.9, 'now', 'just now'],
  [1, '1m', '1 minute ago'],
  [59, '59m', '59 minutes ago'],
  [60, '1h', '1 hour ago'],
  [29 * MINUTES_PER_DAY, '29d', '29 days ago'],
  [30 * MINUTES_PER_DAY, '1mo', '1 month ago'],
  [800 * MINUTES_PER_DAY, '2y', '2 years ago'],
])('an age of %d minutes is "%s" or "%s"', (minutes, short, long) => {
  const timestamp = NOW - minutes * 60_000;
  expect([formatAge(timestamp, 'short', NOW), formatAge(timestamp, 'long', NOW)]).toEqual([short, long]);
});
