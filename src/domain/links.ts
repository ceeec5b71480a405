const WEB_URL = /^https?:\/\/[^\s/]/i;
const PHONE_EXTENSION = /\s*(?:ext\.?|extension|x|#)\s*(\d+)\s*$/i;
const KEYPAD_DIGITS = '22233344455566677778889999';

export function isWebUrl(url: string): boolean {
  return WEB_URL.test(url);
}

function convertLetterToDigit(letter: string): string {
  return KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

/** Keeps digits and "+" only, so content cannot make the dialer run a code. */
export function buildPhoneUrl(phone: string): string {
  const extension = PHONE_EXTENSION.exec(phone)?.[1];
  const digits = phone
    .replace(PHONE_EXTENSION, '')
    .replace(/[A-Z]/g, convertLetterToDigit)
    .replace(/[^\d+]/g, '');
  // A comma makes the dialer pause before it sends the extension.
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}
