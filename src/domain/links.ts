const WEB_URL = /^https?:\/\/[^\s/]/i;
/** Digits and separators, then any keypad letters, as in "1-800-555-PARK". */
const FIRST_PHONE_NUMBER =
  /\+?\d(?:[\s().\u2010-\u2015-]*\d)*(?:-(?!EXT)[A-Z]{2,})*/;
const PHONE_EXTENSION = /(?:ext\.?|extension|x|#)\s*(\d{1,6})\s*$/i;
const KEYPAD_DIGITS = '22233344455566677778889999';

export function isWebUrl(url: string): boolean {
  return WEB_URL.test(url);
}

function convertLetterToDigit(letter: string): string {
  return KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

/** Dials digits only, so content cannot make the dialer run a code. */
export function buildPhoneUrl(phone: string): string {
  const digits = (FIRST_PHONE_NUMBER.exec(phone)?.[0] ?? '')
    .replace(/[A-Z]/g, convertLetterToDigit)
    .replace(/[^\d+]/g, '');
  const extension = PHONE_EXTENSION.exec(phone)?.[1];
  // A comma makes the dialer pause before it sends the extension.
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}
