import { expect, test } from 'vitest';

import { formatValueLines } from './formatChange';

const context = {
  timeZone: 'America/New_York',
  namesById: new Map([['a1', 'Showers']]),
};

const WINTER_RULE = {
  daysOfWeek: [0, 6],
  open: '09:00',
  close: 'sunset',
  seasonStart: '11-01',
  seasonEnd: '02-29',
  closedNote: null,
};

test.each([
  ['summary', null, []],
  ['name', 'snake_case stays', ['snake_case stays']],
  ['isSpotlight', false, ['No']],
  ['lat', 0, ['0']],
  ['amenityIds', ['a1', 'gone'], ['Showers', '(deleted)']],
  ['start', '2027-07-03T22:30:00.000Z', ['Jul 3, 2027, 6:30 PM']],
  [
    'fees',
    [{ label: 'Entry', amountCents: 750, unit: 'per_person' }],
    ['Entry: $7.50 per person'],
  ],
  ['hours', [WINTER_RULE], ['Sun, Sat · 09:00–sunset · Nov 1 – Feb 29']],
])('a recorded %s reads in staff’s words', (field, value, expected) => {
  expect(formatValueLines(field, value, context)).toEqual(expected);
});
