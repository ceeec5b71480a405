import type { Pass } from '../../src/domain/passes';

export function createPass(fields: Partial<Pass> = {}): Pass {
  const number = fields.number ?? 'AB12345';
  return {
    id: `pass-${number}`,
    number,
    holderLabel: 'Family car',
    expiry: '2027-12-31',
    barcodeFormat: 'code128',
    barcodeValue: number,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function createPasses(passCount: number): Pass[] {
  return Array.from({ length: passCount }, (_, index) =>
    createPass({ number: `NY884120${index}`, holderLabel: `Car ${index + 1}` }),
  );
}

/** Returns the value of the keychain's "passes" entry. */
export function serializePasses(passes: Pass[]): string {
  return JSON.stringify({ version: 1, data: passes });
}
