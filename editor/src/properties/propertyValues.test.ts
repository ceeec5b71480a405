import { expect, test } from 'vitest';

import { getPropertyBody, getPropertyValues } from './propertyValues';

function getSentBody(changes) {
  const values = { ...getPropertyValues(null, 'America/New_York'), ...changes };
  return JSON.parse(JSON.stringify(getPropertyBody(values)));
}

test.each([
  [8.2, 820],
  [19.99, 1999],
  ['7.50', 750],
  [0, 0],
  ['', null],
])('a fee of %j dollars is sent as %j cents', (dollars, cents) => {
  const fees = [
    { label: 'Parking', amountCents: dollars, unit: 'per_vehicle' },
  ];

  expect(getSentBody({ fees }).fees[0].amountCents).toBe(cents);
});

test('blank coordinates are sent as null, not as 0', () => {
  expect(getSentBody({})).toMatchObject({ lat: null, lng: null });
});

test('removing the image also removes its description', () => {
  expect(
    getSentBody({ image: null, heroImageAlt: 'A lake' }).heroImageAlt,
  ).toBeNull();
});
