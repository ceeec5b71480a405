import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  restartApp,
  simulateChange,
} from '../support/app';
import {
  createAlert,
  createEvent,
  createHoursRule,
  createMappedProperty,
  createProperty,
  createTrail,
} from '../support/factories';

const RESERVATION_URL = 'https://camping.example.org/heron-lake';
const path = 'places/heron-lake';

function openProperty(fields = {}, otherContent = {}, options = {}) {
  return launchApp({
    path,
    content: { properties: [createProperty(fields)], ...otherContent },
    ...options,
  });
}

function disconnect(phone) {
  return simulateChange(() => phone.device.setState({ isConnected: false }));
}

test('acceptance 10: offline, Property Detail shows cached data with the banner', async () => {
  const phone = await openProperty({
    knowBeforeYouGo: ['Lots fill by 11 AM.'],
  });
  await disconnect(phone);

  await restartApp(phone);

  expect(screen.getByText('Lots fill by 11 AM.')).toBeVisible();
  expect(screen.getByText('Showing info from 10 AM')).toBeVisible();
});

test('acceptance 11: "Reserve camping" opens the reservation URL', async () => {
  const phone = await openProperty({
    type: 'campground',
    reservationUrl: RESERVATION_URL,
  });
  await pressButton('Reserve camping');
  expect(phone.links.openedUrls).toEqual([RESERVATION_URL]);
});

test('acceptance 11: a park with no reservation URL has no button', async () => {
  await openProperty();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Reserve camping' })).toBeNull();
});

test.each(['Hours not posted', 'Fees not posted'])(
  'a bare property says "%s"',
  async text => {
    await openProperty();
    expect(screen.getByText(text)).toBeVisible();
  },
);

test('a fee of zero is free', async () => {
  await openProperty({
    fees: [{ label: 'Museum', amountCents: 0, unit: 'per_person' }],
  });
  expect(screen.getByText('Free')).toBeVisible();
});

test('an amenity with an icon from a newer server is shown', async () => {
  await openProperty(
    { amenityIds: ['zip'] },
    { amenities: [{ id: 'zip', name: 'Zip line', icon: 'zip_line' }] },
  );
  expect(screen.getByText('Zip line')).toBeVisible();
});

test('the open state changes as time passes', async () => {
  const phone = await openProperty(
    { hours: [createHoursRule()] },
    {},
    { now: '2027-06-09T16:59:00-04:00' },
  );
  await advanceTime(phone, 60_000);
  expect(screen.getByText('Closed · Opens tomorrow at 9 AM')).toBeVisible();
});

test("the hours expand to the coming week's", async () => {
  await openProperty({ hours: [createHoursRule({ daysOfWeek: [3, 4] })] });
  await pressButton(/^Open now/);
  expect(screen.getAllByText('9 AM – 5 PM')).toHaveLength(2);
});

test('an upcoming event opens its detail', async () => {
  await openProperty({}, { events: [createEvent()] });
  await pressButton(/Guided gorge walk/);
  expect(screen.getByText('10 AM – noon')).toBeVisible();
});

test('a trail that an alert closes is marked', async () => {
  await openProperty(createMappedProperty(), {
    trails: [createTrail()],
    alerts: [createAlert({ severity: 'closure', trailId: 'gorge-trail' })],
  });
  expect(
    screen.getByRole('button', { name: /^Gorge Trail/ }),
  ).toHaveTextContent(/Closed$/);
});

test('a closed trail that moved from another property is still marked', async () => {
  await openProperty(createMappedProperty(), {
    trails: [createTrail()],
    alerts: [
      createAlert({
        severity: 'closure',
        trailId: 'gorge-trail',
        propertyId: 'previous',
      }),
    ],
  });
  expect(
    screen.getByRole('button', { name: /^Gorge Trail/ }),
  ).toHaveTextContent(/Closed$/);
});

test('more trails than fit open in their own list', async () => {
  const trails = ['A', 'B', 'C', 'D', 'E'].map(id =>
    createTrail({ id, name: `Loop ${id}` }),
  );
  await openProperty(createMappedProperty(), { trails });
  await pressButton('All 5 trails');
  expect(screen.getByText('Loop E')).toBeVisible();
});

test('an open property that is deleted says so', async () => {
  const phone = await openProperty();
  await simulateChange(() => phone.server.publish({ properties: [] }));
  expect(screen.getByText('This place is no longer listed.')).toBeVisible();
});

test('a favorite survives a restart', async () => {
  const phone = await openProperty(
    {},
    {},
    { permissions: { notifications: 'denied' } },
  );
  await pressButton(/^Add .* to favorites/);
  await restartApp(phone);
  expect(
    screen.getByRole('button', { name: /^Remove .* from favorites/ }),
  ).toBeVisible();
});

test('Share sends the name and a link', async () => {
  const phone = await openProperty();
  await pressButton('Share');
  expect(phone.links.sharedTexts).toEqual([
    'Heron Lake State Park\ntamarack://places/heron-lake',
  ]);
});

test('a link with another scheme is never opened', async () => {
  const phone = await openProperty({ reservationUrl: 'intent://pay' });
  await pressButton('Reserve camping');
  expect(phone.links.openedUrls).toEqual([]);
});

describe('offline', () => {
  test('Directions opens', async () => {
    const phone = await openProperty();
    await disconnect(phone);
    await pressButton('Directions');
    expect(phone.links.directionsTargets).toEqual([
      { name: 'Heron Lake State Park', lat: 42, lng: -74 },
    ]);
  });

  test('Call opens', async () => {
    const phone = await openProperty({ phone: '(585) 555-0100' });
    await disconnect(phone);
    await pressButton('Call/website');
    await pressButton(/555-0100/);
    expect(phone.links.openedUrls).toEqual(['tel:5855550100']);
  });

  test('a web link shows the toast instead', async () => {
    const phone = await openProperty({ reservationUrl: RESERVATION_URL });
    await disconnect(phone);
    await pressButton('Reserve camping');
    expect(
      screen.getByText("You're offline. Connect to open this link."),
    ).toBeVisible();
    expect(phone.links.openedUrls).toEqual([]);
  });
});
