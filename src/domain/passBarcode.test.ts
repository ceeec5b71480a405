import { calculateModuleWidth, canDrawBarcode } from './passBarcode';

describe('canDrawBarcode', () => {
  test.each([
    ['code128', '20 letters', 'A'.repeat(20), true],
    ['code128', '21 letters', 'A'.repeat(21), false],
    ['code128', '30 digits, two per symbol', '1'.repeat(30), true],
    ['code128', 'punctuation', 'pk:ab-12345', true],
    ['code128', 'an accent', 'ABÉ12345', false],
    ['code128', 'a control character', 'AB\u001d12345', false],
    ['code128', 'nothing', '', false],
    ['qr', 'an accent and a line break', 'ABÉ\n12345', true],
    ['qr', '700 characters', 'x'.repeat(700), true],
    ['qr', '701 characters', 'x'.repeat(701), false],
    ['qr', 'undecodable bytes', 'AB\ufffd12345', false],
    ['qr', 'nothing', '', false],
  ])('%s with %s', (format, _description, value, expected) => {
    expect(canDrawBarcode(format, value)).toBe(expected);
  });
});

describe('calculateModuleWidth', () => {
  // 20 letters take 22 symbols of 11 modules, a stop of 13 and 20 of quiet zone.
  const moduleCount = 275;

  test.each([1, 2, 2.625, 3])(
    'fits 20 letters on a 320 pt screen in whole pixels at ratio %d',
    pixelRatio => {
      const width = calculateModuleWidth('A'.repeat(20), 286, pixelRatio);

      expect(width * moduleCount).toBeLessThanOrEqual(286);
      expect(width * pixelRatio).toBeCloseTo(Math.floor(pixelRatio));
    },
  );

  test('stops at 3 pt on a wide screen', () => {
    expect(calculateModuleWidth('AB1234', 1000, 2)).toBe(3);
  });
});
