import { expect, test } from 'vitest';

import { convertToInstant, convertToWallClock } from './zonedTime';

test.each([
  [
    'summer',
    '2027-07-03T18:30',
    'America/New_York',
    '2027-07-03T22:30:00.000Z',
  ],
  [
    'winter',
    '2027-01-15T18:30',
    'America/New_York',
    '2027-01-15T23:30:00.000Z',
  ],
  [
    'another zone',
    '2027-07-03T18:30',
    'Pacific/Honolulu',
    '2027-07-04T04:30:00.000Z',
  ],
  [
    'the hour after spring forward',
    '2027-03-14T03:00',
    'America/New_York',
    '2027-03-14T07:00:00.000Z',
  ],
  [
    'the first of a repeated hour',
    '2027-11-07T01:30',
    'America/New_York',
    '2027-11-07T05:30:00.000Z',
  ],
])('converts both ways in %s', (_, wallClock, timeZone, instant) => {
  expect(convertToInstant(wallClock, timeZone)).toBe(instant);
  expect(convertToWallClock(instant, timeZone)).toBe(wallClock);
});

test('a time that daylight saving skips moves forward', () => {
  expect(convertToInstant('2027-03-14T02:30', 'America/New_York')).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test('an unedited time keeps its stored instant, in the second of a repeated hour too', () => {
  const stored = '2027-11-07T06:30:12.345Z';

  expect(convertToInstant('2027-11-07T01:30', 'America/New_York', stored)).toBe(
    stored,
  );
});

test.each(['', '2027-07-03', '2027-13-03T10:00', '20277-07-03T10:00'])(
  '"%s" has no instant',
  wallClock => {
    expect(convertToInstant(wallClock, 'America/New_York')).toBe('');
  },
);
