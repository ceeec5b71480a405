import {
  createAlert,
  createHoursRule,
  createProperty,
} from '../../test/support/factories';
import type { Alert, Property } from './content';
import { getOpenPropertyIds } from './hours';

const FRIDAY = 5;
const DAYTIME = { hours: [createHoursRule({ open: '09:00', close: '17:00' })] };
const FRIDAY_NIGHT = {
  hours: [
    createHoursRule({ daysOfWeek: [FRIDAY], open: '20:00', close: '02:00' }),
  ],
};
const DAYLIGHT = {
  lat: 42.65,
  lng: -73.76,
  hours: [createHoursRule({ open: 'sunrise', close: 'sunset' })],
};

function isListed(property: Property, instant: string, alerts: Alert[] = []) {
  return getOpenPropertyIds([property], alerts, new Date(instant)).has(
    property.id,
  );
}

test.each([
  ['at opening time', DAYTIME, '2027-07-03T09:00-04:00', true],
  ['at closing time', DAYTIME, '2027-07-03T17:00-04:00', false],
  ['past midnight', FRIDAY_NIGHT, '2027-07-03T01:00-04:00', true],
  ['past midnight a day later', FRIDAY_NIGHT, '2027-07-04T01:00-04:00', false],
  ['without hours', { hours: [] }, '2027-07-03T12:00-04:00', false],
])('Open now %s', (_, fields, instant, expected) => {
  expect(isListed(createProperty(fields), instant)).toBe(expected);
});

test('one property follows the sunset of each date', () => {
  const property = createProperty(DAYLIGHT);

  expect(isListed(property, '2027-06-21T17:00-04:00')).toBe(true);
  expect(isListed(property, '2027-12-21T17:00-05:00')).toBe(false);
});

test.each([
  ['of the property', { closesProperty: true }, false],
  ['of one trail', { trailId: 'gorge' }, true],
  ['of another property', { closesProperty: true, propertyId: 'other' }, true],
  [
    'that has expired',
    { closesProperty: true, expiresAt: '2027-07-01T00:00:00.000Z' },
    true,
  ],
])('Open now with a closure %s', (_, fields, expected) => {
  const alerts = [createAlert({ severity: 'closure', ...fields })];

  expect(
    isListed(createProperty(DAYTIME), '2027-07-03T12:00-04:00', alerts),
  ).toBe(expected);
});
