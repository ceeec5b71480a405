import { z } from 'zod';
import { BARCODE_FORMATS, canDrawBarcode } from './passBarcode';
import { parsePassNumber, type Pass } from './passes';

const MAX_HOLDER_LABEL_LENGTH = 80;
const DUPLICATE_MESSAGE = 'This pass is already in your wallet';

const fieldsSchema = z.object({
  number: z.string().transform((text, context) => {
    const number = parsePassNumber(text);
    if (number === null) {
      context.addIssue('Enter the 6 to 20 letters and digits on your card');
      return z.NEVER;
    }
    return number;
  }),
  holderLabel: z
    .string()
    .trim()
    .max(
      MAX_HOLDER_LABEL_LENGTH,
      `Use up to ${MAX_HOLDER_LABEL_LENGTH} characters`,
    ),
  expiry: z.iso.date('Choose the expiry date on your card'),
  barcodeFormat: z.enum(BARCODE_FORMATS),
  /**
   * The scanned code, and the number that it belongs to. That is null when the
   * code is not itself a number: it then belongs to whichever number is typed.
   */
  scan: z
    .object({ value: z.string(), number: z.string().nullable() })
    .nullable(),
});

export type PassFormValues = z.input<typeof fieldsSchema>;
export type PassDetails = Omit<Pass, 'id' | 'createdAt'>;

export function getFormValues(pass: Pass | undefined): PassFormValues {
  return {
    number: pass?.number ?? '',
    holderLabel: pass?.holderLabel ?? '',
    expiry: pass?.expiry ?? '',
    barcodeFormat: pass?.barcodeFormat ?? 'code128',
    scan:
      pass && pass.barcodeValue !== pass.number
        ? { value: pass.barcodeValue, number: pass.number }
        : null,
  };
}

/** Returns the scanned code, unless the number was changed after the scan. */
export function getScannedValue({
  scan,
  number,
}: Pick<PassFormValues, 'scan' | 'number'>): string | null {
  return scan &&
    (scan.number === null || scan.number === parsePassNumber(number))
    ? scan.value
    : null;
}

/** `otherPasses` is the wallet without the pass that is being edited. */
export function createPassSchema(
  otherPasses: Pass[],
): z.ZodType<PassDetails, PassFormValues> {
  return fieldsSchema
    .extend({
      number: fieldsSchema.shape.number.refine(
        number => otherPasses.every(other => other.number !== number),
        DUPLICATE_MESSAGE,
      ),
    })
    .transform(({ scan, ...fields }) => ({
      ...fields,
      barcodeValue:
        getScannedValue({ scan, number: fields.number }) ?? fields.number,
    }))
    .refine(
      ({ barcodeValue }) =>
        otherPasses.every(other => other.barcodeValue !== barcodeValue),
      { path: ['number'], error: DUPLICATE_MESSAGE },
    )
    .refine(
      ({ barcodeFormat, barcodeValue }) =>
        canDrawBarcode(barcodeFormat, barcodeValue),
      {
        path: ['barcodeFormat'],
        error: "The scanned code doesn't fit in a barcode. Choose QR code.",
      },
    );
}
