import { Linking, Platform, Share } from 'react-native';
import { links } from './links';

const TARGET = { name: 'Fern & Falls (East)', lat: 42.5, lng: -74.25 };

test.each([
  ['ios', 'maps://?daddr=42.5,-74.25'],
  ['android', 'geo:42.5,-74.25?q=42.5,-74.25(Fern%20%26%20Falls%20East)'],
])('directions on %s open %s', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await links.openDirections(TARGET);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a call that is canceled at the iOS prompt is not a failure', async () => {
  Platform.OS = 'ios';
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(true);

  await expect(links.openUrl('tel:5185550100')).resolves.toBeUndefined();
});

test('rejects a call on an iOS device that cannot dial', async () => {
  Platform.OS = 'ios';
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(links.openUrl('tel:5185550100')).rejects.toThrow('Unable');
});

test('rejects when no Android app handles a URL', async () => {
  Platform.OS = 'android';
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:5185550100')).rejects.toThrow('No Activity');
});

test('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await links.shareText('Fern Falls');

  expect(share).toHaveBeenCalledWith({ message: 'Fern Falls' });
});

test('a launch without a link has a null initial URL', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});

test('reports a link that arrives while the app is running', () => {
  const listener = jest.fn();
  links.watchUrls(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: 'tamarack://wallet' });

  expect(listener).toHaveBeenCalledWith('tamarack://wallet');
});
