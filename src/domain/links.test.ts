import { buildPhoneUrl, isWebUrl } from './links';

test.each(['https://example.org', 'HTTP://example.org/a?b'])(
  '%s is a web URL',
  url => {
    expect(isWebUrl(url)).toBe(true);
  },
);

test.each([
  'intent://scan',
  'file:///etc/hosts',
  'sms:5550100',
  ' https://example.org',
  'https:///',
])('"%s" is not a web URL', url => {
  expect(isWebUrl(url)).toBe(false);
});

test.each([
  ['(585) 555-0100', 'tel:5855550100'],
  ['+1 585.555.0100', 'tel:+15855550100'],
  ['585-555-0100 ext. 12', 'tel:5855550100,12'],
  ['1-800-555-PARK', 'tel:18005557275'],
  ['Office: 585-555-0100', 'tel:5855550100'],
  ['585–555–0100 (Office)', 'tel:5855550100'],
  ['585-555-0100 or 585-555-0199', 'tel:5855550100'],
  ['*#06#', 'tel:06'],
])('"%s" dials %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});
