import { createPass } from '../../test/support/passes';
import { createPassSchema, getFormValues } from './passForm';

const DUPLICATE_MESSAGE = 'This pass is already in your wallet';

function parseForm(changes, otherPasses = []) {
  return createPassSchema(otherPasses).safeParse({
    ...getFormValues(createPass()),
    ...changes,
  });
}

function getErrors(changes, otherPasses = []) {
  const issues = parseForm(changes, otherPasses).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path, message]));
}

test.each(['ab12345', 'AB 12345', 'AB-12345'])(
  '%s is a duplicate of AB12345',
  number => {
    expect(getErrors({ number }, [createPass()])).toEqual({
      number: DUPLICATE_MESSAGE,
    });
  },
);

test('a duplicate is reported while another field is invalid', () => {
  expect(getErrors({ expiry: '' }, [createPass()])).toMatchObject({
    number: DUPLICATE_MESSAGE,
  });
});

test('the same scanned code under another number is a duplicate', () => {
  const scan = { value: 'pk:ab12345', number: null };
  const storedPass = createPass({ barcodeValue: 'pk:ab12345' });

  expect(getErrors({ number: 'CD67890', scan }, [storedPass])).toEqual({
    number: DUPLICATE_MESSAGE,
  });
});

test.each(['2027-02-30', '2027-02-29', '2027-13-01', '12/31/2027', ''])(
  'expiry %j is refused',
  expiry => {
    expect(getErrors({ expiry })).toHaveProperty('expiry');
  },
);

test.each(['2028-02-29', '2001-01-01'])('expiry %s is accepted', expiry => {
  expect(getErrors({ expiry })).toEqual({});
});

test('a holder label over 80 characters is refused, naming the limit', () => {
  expect(getErrors({ holderLabel: 'x'.repeat(81) })).toEqual({
    holderLabel: 'Use up to 80 characters',
  });
});

test('retyping the same number keeps the scanned code', () => {
  const scan = { value: 'pk:ab12345', number: 'AB12345' };

  expect(parseForm({ number: 'ab-12345', scan }).data.barcodeValue).toBe(
    'pk:ab12345',
  );
});
