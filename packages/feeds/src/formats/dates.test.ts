import { expect, it } from 'vitest';
import { parseDate } from './dates.ts';

it.each([
  'Tue, 05 Mar 2024 14:30:00 GMT',
  'Tue, 5 Mar 24 09:30 EST',
  'Tuesday, 05 March 2024 20:00:00 +0530',
  'Tue, 05 Mar 2024 15:30:00 GMT+1',
  '05-Mar-2024 15:30:00 CET',
  'Tue Mar 05 2024 15:30:00 GMT+0100 (Central European Standard Time)',
  'Tue Mar  5 06:30:00 PST 2024',
  'Tue Mar 05 13:30:00 -0100 2024',
  'March 5th, 2024 at 2:30 p.m.',
  'Di, 05 Mär 2024 15:30:00 MEZ',
  '2024-03-05T14:30:00Z',
  '2024-03-05T14:30:00.000000+00:00',
  '2024-03-05T11:00-03:30',
  '2024-03-05 16:30:00+02',
  '2024/3/5 14:30',
  '20240305T143000Z',
  '2024年3月5日 23:30 JST',
  '05.03.2024 14:30',
  'Tue, 03/05/2024 - 14:30',
  '1709649000',
])('parses %j', (text) => {
  expect(parseDate(text)).toBe(Date.UTC(2024, 2, 5, 14, 30));
});

it.each(['2024-12-17', '17/12/2024', 'mar, 17 dic 2024', 'Dec 17, 2024 12:00 AM'])(
  'parses %j as midnight UTC',
  (text) => {
    expect(parseDate(text)).toBe(Date.UTC(2024, 11, 17));
  },
);

it.each([
  '',
  'yesterday',
  '2023-02-30',
  '2024-03-05T25:00:00Z',
  '0001-01-01T00:00:00Z',
  'Mon, 30 Nov -0001 00:00:00 +0000',
  'Thu, 01 Jan 1970 00:00:00 GMT',
])('rejects %j', (text) => {
  expect(parseDate(text)).toBeNull();
});
