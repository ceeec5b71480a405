import { formatFeeAmount } from './labels';

test.each([
  [0, 'Free'],
  [1000, '$10'],
  [750, '$7.50'],
  [120_000, '$1,200'],
  [123_456_789, '$1,234,567.89'],
])('%d cents reads "%s"', (amountCents, expected) => {
  expect(
    formatFeeAmount({ label: 'Entry', amountCents, unit: 'per_vehicle' }),
  ).toBe(expected);
});
