import { screen, within } from '@testing-library/react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  addFavorite,
  advanceTime,
  getListedNames,
  launchApp,
  pressButton,
  renderApp,
  simulateChange,
} from '../support/app';
import { createAlert, createProperty } from '../support/factories';

const properties = [
  createProperty(),
  createProperty({ id: 'raven', name: 'Raven Cliffs' }),
];
const permissions = { notifications: 'granted' };
const closure = createAlert({
  id: 'closure',
  severity: 'closure',
  title: 'Beach closed',
  body: 'Algae bloom.',
});

/** Publishes `alert`, pushes it if the phone subscribes, and returns whether it did. */
async function postAlert({ server, push }, alert) {
  const isSubscribed =
    server.devices.get(push.token)?.includes(alert.propertyId) ?? false;
  await simulateChange(() => {
    // With the revision socket closed, only a push can start a sync.
    if (isSubscribed) {
      server.sockets.clear();
    }
    server.publish({ alerts: [...server.content.alerts, alert] });
    if (isSubscribed) {
      push.emitMessage({ alertId: alert.id, propertyId: alert.propertyId });
    }
  });
  return isSubscribed;
}

test("acceptance 5: a favorite's closure is pushed and tops the Home alerts", async () => {
  const phone = await launchApp({
    content: { properties, alerts: [createAlert()] },
    permissions,
  });
  await addFavorite(phone, 'heron-lake');

  const wasPushed = await postAlert(phone, closure);

  const [firstAlert] = within(screen.getByTestId('home-alerts')).getAllByRole(
    'button',
  );
  expect(wasPushed).toBe(true);
  expect(firstAlert).toHaveTextContent(/^Beach closed/);
});

test("acceptance 6: another property's alert is not pushed, and is listed in Alerts", async () => {
  const phone = await launchApp({ content: { properties }, permissions });
  await addFavorite(phone, 'raven');

  const wasPushed = await postAlert(phone, closure);
  await pressButton('Alerts');

  expect(wasPushed).toBe(false);
  expect(screen.getByText('Beach closed')).toBeVisible();
});

test('Home shows only the alerts of favorites', async () => {
  await launchApp({ content: { properties, alerts: [closure] } });
  expect(screen.queryByText('Beach closed')).toBeNull();
});

test('a notification tapped at a cold start opens its alert on its property', async () => {
  const phone = createFakePhone({ content: { properties, alerts: [closure] } });
  phone.push.launchMessage = { alertId: 'closure', propertyId: 'heron-lake' };

  await renderApp(phone);

  expect(
    screen.getByRole('heading', { name: 'Heron Lake State Park' }),
  ).toBeVisible();
  expect(screen.getByText('Algae bloom.')).toBeVisible();
});

test('favorites are listed first', async () => {
  const alerts = [closure, createAlert({ propertyId: 'raven' })];
  const phone = await launchApp({
    content: { properties, alerts },
    permissions,
  });
  await addFavorite(phone, 'raven');
  await pressButton(/^Alerts/);
  expect(getListedNames()).toEqual(['Raven Cliffs', 'Heron Lake State Park']);
});

test('an alert expands to its full text', async () => {
  await launchApp({
    content: { properties, alerts: [closure] },
    path: 'alerts',
  });
  await pressButton(/Beach closed/);
  expect(screen.getByText('Algae bloom.')).toBeVisible();
});

test('offline, an alert vanishes when it expires', async () => {
  const alerts = [{ ...closure, expiresAt: '2027-06-09T14:00:30.000Z' }];
  const phone = await launchApp({
    content: { properties, alerts },
    path: 'alerts',
  });
  await simulateChange(() => phone.device.setState({ isConnected: false }));
  await advanceTime(phone, 60_000);
  expect(screen.getByText('No alerts as of 10 AM')).toBeVisible();
});
