import { fireEvent, screen } from '@testing-library/react-native';
import Barcode from 'react-native-barcode-svg';
import { flushEffects, pressButton, pressControl } from '../support/app';
import { createPass } from '../support/passes';
import {
  addPass,
  chooseExpiry,
  enterText,
  launchWallet,
  listPassCardLabels,
  openPassEditor,
  readStoredPasses,
} from '../support/wallet';

const DUPLICATE_MESSAGE = 'This pass is already in your wallet';

describe('adding', () => {
  test('acceptance 3: an added pass appears, and Pass View shows its barcode', async () => {
    await launchWallet();

    await addPass('AB12345', '2028-06-30');
    await pressButton('My pass, AB12345, Valid through Jun 30, 2028');

    expect(screen.getByRole('img', { name: 'Pass barcode' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Barcode).props.value).toBe('AB12345');
  });

  test('acceptance 4: a duplicate is refused, and there is still one pass', async () => {
    const phone = await launchWallet();
    await addPass('AB12345');

    await addPass('AB12345');

    expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    expect(readStoredPasses(phone)).toHaveLength(1);
  });

  test('stores every field', async () => {
    const phone = await launchWallet();
    await pressButton('Add pass');
    await enterText('Pass number', ' ab-123 45');
    await enterText('Holder label', ' Family car ');
    await chooseExpiry('2027-12-31');
    await pressControl('radio', 'QR code');

    await pressButton('Save pass');

    expect(readStoredPasses(phone)).toEqual([
      {
        id: expect.any(String),
        number: 'AB12345',
        holderLabel: 'Family car',
        expiry: '2027-12-31',
        barcodeFormat: 'qr',
        barcodeValue: 'AB12345',
        createdAt: '2027-06-09T14:00:00.000Z',
      },
    ]);
  });

  test('an empty form shows the error of each required field', async () => {
    await launchWallet();
    await pressButton('Add pass');

    await pressButton('Save pass');

    expect(screen.getByText(/6 to 20 letters and digits/)).toBeOnTheScreen();
    expect(screen.getByText(/Choose the expiry date/)).toBeOnTheScreen();
  });

  test('two quick taps on Save store one pass', async () => {
    const phone = await launchWallet();
    await pressButton('Add pass');
    await enterText('Pass number', 'AB12345');
    await chooseExpiry('2027-12-31');
    const saveButton = screen.getByRole('button', { name: 'Save pass' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushEffects();

    expect(readStoredPasses(phone)).toHaveLength(1);
  });

  test('a failed write is reported, and the form keeps its text', async () => {
    const phone = await launchWallet();
    phone.secureStorage.isWriteFailing = true;

    await addPass('AB12345');

    expect(screen.getByText(/Couldn't save this pass/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pass number')).toHaveDisplayValue('AB12345');
  });
});

describe('editing', () => {
  test('Pass View shows the change', async () => {
    await launchWallet([createPass()]);
    await openPassEditor('AB12345');

    await enterText('Holder label', 'Camper van');
    await pressButton('Save pass');

    expect(screen.getByRole('heading', { name: 'Camper van' })).toBeVisible();
  });

  test('saving a pass unchanged is no duplicate, and changes nothing', async () => {
    const pass = createPass({ barcodeValue: 'pk:ab12345' });
    const phone = await launchWallet([pass]);
    await openPassEditor('AB12345');

    await pressButton('Save pass');

    expect(screen.queryByLabelText('Pass number')).toBeNull();
    expect(readStoredPasses(phone)).toEqual([pass]);
  });

  test("another pass's number is a duplicate", async () => {
    await launchWallet([createPass(), createPass({ number: 'CD67890' })]);
    await openPassEditor('CD67890');

    await enterText('Pass number', 'ab-12345');
    await pressButton('Save pass');

    expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
  });

  test("a new number replaces a scanned pass's barcode value, with a notice", async () => {
    const phone = await launchWallet([
      createPass({ barcodeValue: 'pk:ab12345' }),
    ]);
    await openPassEditor('AB12345');

    await enterText('Pass number', 'CD67890');
    expect(screen.getByText(/will replace the code scanned/)).toBeOnTheScreen();
    await pressButton('Save pass');

    expect(readStoredPasses(phone)).toMatchObject([
      { number: 'CD67890', barcodeValue: 'CD67890' },
    ]);
  });
});

describe('deleting', () => {
  async function requestDeletion() {
    const phone = await launchWallet([createPass()]);
    await openPassEditor('AB12345');
    await pressButton('Delete pass');
    return phone;
  }

  test('a confirmation removes the pass and returns to the wallet', async () => {
    const phone = await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText('No passes yet')).toBeVisible();
    expect(readStoredPasses(phone)).toEqual([]);
  });

  test('cancelling keeps the pass', async () => {
    const phone = await requestDeletion();

    await pressButton('Keep pass');

    expect(readStoredPasses(phone)).toHaveLength(1);
  });

  test('a failed write is reported, and the wallet still lists the pass', async () => {
    const phone = await requestDeletion();
    phone.secureStorage.isWriteFailing = true;

    await pressButton('Delete');
    expect(screen.getByText(/Couldn't delete this pass/)).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Back');

    expect(listPassCardLabels()).toHaveLength(1);
  });
});

describe('leaving', () => {
  async function leaveWithTypedText() {
    await launchWallet();
    await pressButton('Add pass');
    await enterText('Pass number', 'AB12');
    await pressButton('Back');
  }

  test('an untouched form closes without a question', async () => {
    await launchWallet();
    await pressButton('Add pass');

    await pressButton('Back');

    expect(screen.getByText('No passes yet')).toBeVisible();
  });

  test('Keep editing keeps the typed text', async () => {
    await leaveWithTypedText();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Pass number')).toHaveDisplayValue('AB12');
  });

  test('Discard closes the form', async () => {
    await leaveWithTypedText();

    await pressButton('Discard');

    expect(screen.getByText('No passes yet')).toBeVisible();
  });
});
