import { createPass, createPasses } from '../../test/support/passes';
import { createPassId, parsePassNumber, upsertPass } from './passes';

describe('parsePassNumber', () => {
  test.each([
    ['ab12345', 'AB12345'],
    [' AB 12345\n', 'AB12345'],
    ['AB-12345', 'AB12345'],
    ['AB\u201312\u00a0345', 'AB12345'],
    ['000123', '000123'],
    ['ABCDEFGHIJ-0123456789', 'ABCDEFGHIJ0123456789'],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePassNumber(text)).toBe(expected);
  });

  test.each([
    '',
    'AB123',
    'AB-123',
    'ABCDEFGHIJ0123456789X',
    'pk:ab12345',
    'ÄB12345',
    'straße1',
  ])('refuses %j', text => {
    expect(parsePassNumber(text)).toBeNull();
  });
});

test('createPassId returns a version 4 UUID', () => {
  expect(createPassId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

describe('upsertPass with a full wallet', () => {
  const passes = createPasses(10);

  test('refuses a new pass', () => {
    expect(() => upsertPass(passes, createPass())).toThrow(RangeError);
  });

  test('replaces an edited pass at its index', () => {
    const editedPass = { ...passes[3], holderLabel: 'Van' };

    expect(upsertPass(passes, editedPass)[3]).toBe(editedPass);
  });
});
