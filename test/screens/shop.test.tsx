import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, simulateChange } from '../support/app';
import { createShopCategory } from '../support/factories';

const content = { shopCategories: [createShopCategory()] };

test('a category opens the store', async () => {
  const phone = await launchApp({ content, path: 'shop' });
  await pressControl('link', 'Hats');
  expect(phone.links.openedUrls).toEqual(['https://shop.example.org/hats']);
});

test('offline, a category shows the toast', async () => {
  const phone = await launchApp({ content, path: 'shop' });
  await simulateChange(() => phone.device.setState({ isConnected: false }));
  await pressControl('link', 'Hats');
  expect(
    screen.getByText("You're offline. Connect to open this link."),
  ).toBeVisible();
});

test('a shop with no categories says so', async () => {
  await launchApp({ path: 'shop' });
  expect(screen.getByText('Nothing in the shop yet')).toBeVisible();
});
