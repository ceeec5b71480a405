import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  addFavorite,
  advanceTime,
  flushEffects,
  getListedNames,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  simulateChange,
} from '../support/app';
import {
  createAlert,
  createHoursRule,
  createProperty,
} from '../support/factories';

const content = {
  properties: [
    createProperty({ hours: [createHoursRule()] }),
    createProperty({ id: 'raven', name: 'Raven Cliffs' }),
  ],
  alerts: [createAlert()],
};

async function openTwoFavorites() {
  const phone = await launchApp({
    content,
    permissions: { notifications: 'granted' },
  });
  await addFavorite(phone, 'heron-lake');
  await advanceTime(phone, 1000);
  await addFavorite(phone, 'raven');
  await pressButton('Favorites');
  return phone;
}

test('acceptance 1: a fresh install has no favorites and no passes', async () => {
  await launchApp({ content });

  await pressButton('Favorites');
  expect(
    screen.getByText('Tap the heart on any place to get its updates.'),
  ).toBeVisible();

  await pressButton('Back');
  await pressControl('tab', 'Wallet');
  expect(screen.getByText('No passes yet')).toBeVisible();
});

test('a favorite shows its open state and alert count', async () => {
  await openTwoFavorites();
  expect(screen.getByRole('button', { name: /^Heron Lake/ })).toHaveTextContent(
    /Open until 5 PM1 alert$/,
  );
});

test('the heart removes a favorite', async () => {
  await openTwoFavorites();
  await pressButton('Remove Raven Cliffs from favorites');
  expect(getListedNames()).toEqual(['Heron Lake State Park']);
});

test('a swipe removes a favorite', async () => {
  await openTwoFavorites();
  fireEvent(screen.getByText('Raven Cliffs'), 'swipeableOpen');
  await flushEffects();
  expect(getListedNames()).toEqual(['Heron Lake State Park']);
});

test('undo returns a favorite to its position', async () => {
  await openTwoFavorites();
  await pressButton('Remove Heron Lake State Park from favorites');
  await pressButton('Undo');
  expect(getListedNames()).toEqual(['Raven Cliffs', 'Heron Lake State Park']);
});

test('a failed removal is reported, and the favorite stays', async () => {
  const phone = await openTwoFavorites();
  phone.storage.isWriteFailing = true;
  await pressButton('Remove Raven Cliffs from favorites');
  expect(
    screen.getByText("Couldn't save your favorites. Try again."),
  ).toBeVisible();
  expect(getListedNames()).toContain('Raven Cliffs');
});

test('a favorite whose property was deleted says so', async () => {
  const phone = await openTwoFavorites();
  await simulateChange(() =>
    phone.server.publish({ properties: content.properties.slice(0, 1) }),
  );
  expect(screen.getByText('This place is no longer listed.')).toBeVisible();
});

test('unreadable favorites are an error, not an empty list', async () => {
  const phone = createFakePhone({ content });
  phone.storage.isReadFailing = true;
  await renderApp(phone);
  await pressButton('Favorites');
  expect(screen.getByText("Can't open your favorites")).toBeVisible();
});

describe('the notification permission', () => {
  async function addFirstFavorite() {
    const phone = await launchApp({ content, path: 'places/raven' });
    await pressButton('Add Raven Cliffs to favorites');
    return phone;
  }

  test('is requested at the first favorite, after a reason', async () => {
    const phone = await addFirstFavorite();
    await pressButton('Continue');
    expect(phone.device.getState().promptedPermissions).toEqual([
      'notifications',
    ]);
  });

  test('is not requested when the visitor declines the reason', async () => {
    const phone = await addFirstFavorite();
    await pressButton('Not now');
    expect(phone.device.getState().promptedPermissions).toEqual([]);
  });
});
