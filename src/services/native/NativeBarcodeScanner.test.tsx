import { act, render } from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import { NativeBarcodeScanner } from './NativeBarcodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
}));

const setTorchMode = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  setTorchMode.mockResolvedValue();
  getDefaultCameraDevice.mockResolvedValue({ hasTorch: true });
  Camera.mockImplementation(({ ref }) => {
    ref.current = { controller: { setTorchMode } };
    return null;
  });
});

async function renderScanner() {
  const callbacks = {
    onReady: jest.fn(),
    onScan: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<NativeBarcodeScanner isActive isTorchOn {...callbacks} />);
  await act(async () => {});
  return callbacks;
}

async function emitCameraEvent(name, value) {
  await act(async () => Camera.mock.lastCall[0][name](value));
}

test('reports whether the back camera has a torch', async () => {
  const { onReady } = await renderScanner();

  expect(onReady.mock.calls).toEqual([[{ hasTorch: true }]]);
});

test('is unavailable on a phone without a camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(Camera).not.toHaveBeenCalled();
});

test('is unavailable when the cameras cannot be listed', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('Camera disabled'));

  const { onUnavailable } = await renderScanner();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when the running camera fails', async () => {
  const { onUnavailable } = await renderScanner();

  await emitCameraEvent('onError', new Error('Fatal camera error'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('turns the torch on only once the camera runs', async () => {
  await renderScanner();
  expect(setTorchMode).not.toHaveBeenCalled();

  await emitCameraEvent('onStarted');

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

test('a torch failure does not end scanning', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  setTorchMode.mockRejectedValue(new Error('Camera is not active'));
  const { onUnavailable } = await renderScanner();

  await emitCameraEvent('onStarted');

  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['code-128', 'code128'],
  ['qr', 'qr'],
])('reports an AVFoundation %s code as %s', async (type, format) => {
  const { onScan } = await renderScanner();

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { type, value: 'pk:ab12345' },
  ]);

  expect(onScan).toHaveBeenCalledWith({ value: 'pk:ab12345', format });
});

test('ignores a code that has no text', async () => {
  const { onScan } = await renderScanner();

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { type: 'qr', value: undefined },
  ]);

  expect(onScan).not.toHaveBeenCalled();
});
