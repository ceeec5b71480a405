export const BARCODE_FORMATS = ['code128', 'qr'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

// Code 128 geometry (ISO/IEC 15417), in modules: the width of the thinnest bar.
const MODULES_PER_SYMBOL = 11;
/** The start, check and stop symbols. */
const FRAME_MODULE_COUNT = 35;
const QUIET_ZONE_MODULE_COUNT = 10;
/** With more, a module is under 1 pt wide on a 320 pt screen. */
const MAX_SYMBOL_COUNT = 20;
const MAX_MODULE_WIDTH = 3;

/** The encoder reads some other characters as commands, and drops them. */
const PRINTABLE_ASCII = /^[ -~]+$/;

/** Fits a QR code even at three UTF-8 bytes per character. */
const MAX_QR_LENGTH = 700;
/** A scanner substitutes it for bytes that are not text, which are then lost. */
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Returns an upper bound. A run of digits is encoded two per symbol, plus a
 * symbol that switches to that mode and one that switches back.
 */
function countSymbols(value: string): number {
  const digitRuns = value.match(/\d{6,}/g) ?? [];
  return digitRuns.reduce(
    (count, run) => count - Math.floor(run.length / 2) + 2,
    value.length,
  );
}

/** Whether `format` can show `value` so that a gate reads it back unchanged. */
export function canDrawBarcode(format: BarcodeFormat, value: string): boolean {
  if (format === 'code128') {
    return (
      PRINTABLE_ASCII.test(value) && countSymbols(value) <= MAX_SYMBOL_COUNT
    );
  }
  return (
    value.length > 0 &&
    value.length <= MAX_QR_LENGTH &&
    !value.includes(REPLACEMENT_CHARACTER)
  );
}

/**
 * Returns the widest Code 128 module, in points, that leaves both quiet zones
 * within `availableWidth`. It is a whole number of pixels, so edges are sharp.
 */
export function calculateModuleWidth(
  value: string,
  availableWidth: number,
  pixelRatio: number,
): number {
  const moduleCount =
    countSymbols(value) * MODULES_PER_SYMBOL +
    FRAME_MODULE_COUNT +
    2 * QUIET_ZONE_MODULE_COUNT;
  const width = Math.min(availableWidth / moduleCount, MAX_MODULE_WIDTH);
  return Math.max(Math.floor(width * pixelRatio), 1) / pixelRatio;
}
