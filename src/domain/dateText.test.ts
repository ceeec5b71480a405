import { formatTimestamp } from './dateText';

const NOW = new Date('2027-06-09T18:00:00Z');

test.each([
  ['2027-06-09T08:15-04:00', '8:15 AM'],
  ['2027-06-08T23:59-04:00', 'Jun 8, 11:59 PM'],
  ['2026-06-08T08:15-04:00', 'Jun 8, 2026, 8:15 AM'],
])('on June 9, 2027, the instant %s reads "%s"', (instant, expected) => {
  expect(formatTimestamp(new Date(instant), NOW, 'America/New_York')).toBe(
    expected,
  );
});
