import { expect, test } from 'vitest';

import { getAlertFields, getAlertValues } from './alertValues';

const timeZone = 'America/New_York';
// 10 PM on November 5 in New York, two days before the clocks go back.
const now = new Date('2027-11-06T02:00:00Z');

function getFields(changes) {
  return getAlertFields(
    { ...getAlertValues(null, ['east'], timeZone), ...changes },
    { now, timeZone },
  );
}

test.each([
  ['tonight', '2027-11-06T04:00:00.000Z'],
  ['threeDays', '2027-11-09T05:00:00.000Z'],
  ['never', null],
])('the end "%s" is %s', (endMode, expected) => {
  expect(getFields({ endMode }).expiresAt).toBe(expected);
});

test('a blank custom end is not sent as "until removed"', () => {
  expect(getFields({ endMode: 'custom', expiresAt: '' }).expiresAt).toBe('');
});

test('a warning never closes the property', () => {
  expect(
    getFields({ severity: 'warning', target: 'property' }).closesProperty,
  ).toBe(false);
});
