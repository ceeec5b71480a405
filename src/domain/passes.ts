import type { CalendarDate } from './calendar';
import { moveToFront } from './collections';
import type { BarcodeFormat } from './passBarcode';

export interface Pass {
  id: string;
  /** Upper case, without spaces or hyphens. */
  number: string;
  /** May be empty. */
  holderLabel: string;
  /** The last day on which the pass is valid. */
  expiry: CalendarDate;
  barcodeFormat: BarcodeFormat;
  /** Exactly what was scanned, or else `number`. */
  barcodeValue: string;
  createdAt: string;
}

export const MAX_PASS_COUNT = 10;

const NUMBER_SEPARATORS = /[\s\u2010-\u2015-]/g;
const PASS_NUMBER = /^[A-Za-z0-9]{6,20}$/;

/** Returns the number in its stored form, or null if `text` is not one. */
export function parsePassNumber(text: string): string | null {
  const number = text.replace(NUMBER_SEPARATORS, '');
  return PASS_NUMBER.test(number) ? number.toUpperCase() : null;
}

/** A version 4 UUID. Hermes has no `crypto`, and the id is not a secret. */
export function createPassId(): string {
  const pickDigit = (digits: string) =>
    digits.charAt(Math.floor(Math.random() * digits.length));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    pickDigit(placeholder === 'x' ? '0123456789abcdef' : '89ab'),
  );
}

export function isPassExpired({ expiry }: Pass, today: CalendarDate): boolean {
  return expiry < today;
}

export function getPassTitle({ holderLabel }: Pass): string {
  return holderLabel || 'My pass';
}

/** Valid passes first; each group keeps the order in which it was added. */
export function sortPasses(passes: Pass[], today: CalendarDate): Pass[] {
  return moveToFront(passes, pass => !isPassExpired(pass, today));
}

/** Replaces the pass with the same id, or else appends `pass`. */
export function upsertPass(passes: Pass[], pass: Pass): Pass[] {
  if (passes.some(({ id }) => id === pass.id)) {
    return passes.map(other => (other.id === pass.id ? pass : other));
  }
  if (passes.length >= MAX_PASS_COUNT) {
    throw new RangeError(`The wallet already has ${MAX_PASS_COUNT} passes`);
  }
  return [...passes, pass];
}
