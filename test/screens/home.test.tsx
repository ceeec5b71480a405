import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  advanceTime,
  getListedNames,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
  simulateChange,
} from '../support/app';
import {
  createAlert,
  createEvent,
  createMustSee,
  createProperty,
  createRegion,
} from '../support/factories';

const LOAD_ERROR = "Can't load park info. Try again.";
const content = { regions: [createRegion()], properties: [createProperty()] };
const mustSees = Array.from({ length: 30 }, (_, index) =>
  createMustSee({ id: `${index}`, title: `Sight ${index}` }),
);

function getMustSeeTitles() {
  return screen.getAllByText(/^Sight/).map(element => element.props.children);
}

test('the spotlight card opens its event', async () => {
  await launchApp({
    content: { ...content, events: [createEvent({ isSpotlight: true })] },
  });
  await pressButton(/Spotlight event/);
  expect(
    screen.getByRole('heading', { name: 'Guided gorge walk' }),
  ).toBeVisible();
});

test('the card of an all-day spotlight event gives no start time', async () => {
  const event = createEvent({
    isSpotlight: true,
    start: '2027-06-12T00:00:00-04:00',
    end: '2027-06-12T23:59:00-04:00',
  });
  await launchApp({ content: { ...content, events: [event] } });
  expect(screen.getByText(/^Sat, Jun 12 · All day · /)).toBeVisible();
});

test.each(['Spotlight event', 'Must-sees'])(
  '"%s" is hidden when there is none',
  async text => {
    await launchApp({ content });
    expect(screen.queryByText(text)).toBeNull();
  },
);

test('a region opens Explore filtered to it', async () => {
  const properties = [
    createProperty(),
    createProperty({ id: 'far', name: 'Far Park', regionId: 'hills' }),
  ];
  await launchApp({ content: { ...content, properties } });
  await pressButton(/^Lakes/);
  expect(getListedNames()).toEqual(['Heron Lake State Park']);
});

test('an unknown deep link stays on Home', async () => {
  await launchApp({ content, path: 'places/%E0%A4%A/nowhere' });
  expect(screen.getByRole('heading', { name: 'Tamarack' })).toBeVisible();
});

test('a deep link to a tab closes the screens above it', async () => {
  const { links } = await launchApp({ content, path: 'places/heron-lake' });
  await simulateChange(() => links.emitUrl('tamarack://wallet'));
  expect(
    screen.queryByText('Fees not posted', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('must-sees', () => {
  test('a card opens its property', async () => {
    await launchApp({ content: { ...content, mustSees: [createMustSee()] } });
    await pressButton(/Middle Falls/);
    expect(
      screen.getByRole('heading', { name: 'Heron Lake State Park' }),
    ).toBeVisible();
  });

  test('the six-hour refresh picks others', async () => {
    const phone = await launchApp({ content: { ...content, mustSees } });
    const previousTitles = getMustSeeTitles();
    await advanceTime(phone, 6 * 3_600_000);
    expect(getMustSeeTitles()).not.toEqual(previousTitles);
  });

  test('a reconnect does not move them', async () => {
    const { device } = await launchApp({ content: { ...content, mustSees } });
    const previousTitles = getMustSeeTitles();
    await simulateChange(() => device.setState({ isConnected: false }));
    await simulateChange(() => device.setState({ isConnected: true }));
    expect(getMustSeeTitles()).toEqual(previousTitles);
  });

  test('a revision message does not move them', async () => {
    const phone = await launchApp({ content: { ...content, mustSees } });
    const previousTitles = getMustSeeTitles();
    await simulateChange(() =>
      phone.server.publish({ alerts: [createAlert()] }),
    );
    expect(getMustSeeTitles()).toEqual(previousTitles);
  });
});

describe('a failed refresh', () => {
  test('with no cache shows the error', async () => {
    await launchApp({ content, isConnected: false });
    expect(screen.getByText(LOAD_ERROR)).toBeVisible();
  });

  test('can be retried', async () => {
    const phone = createFakePhone({ content });
    phone.server.fault = 'status_500';
    await renderApp(phone);
    phone.server.fault = null;
    await pressButton('Retry');
    expect(screen.getByText('Explore by region')).toBeVisible();
  });

  test('that hangs shows the cached content at once', async () => {
    const phone = await launchApp({ content });
    phone.server.fault = 'hang';
    await restartApp(phone);
    expect(screen.getByText('Explore by region')).toBeVisible();
  });

  test('that hangs shows the banner by 15 s', async () => {
    const phone = await launchApp({ content });
    phone.server.fault = 'hang';
    await restartApp(phone);
    await advanceTime(phone, 15_000);
    expect(screen.getByText('Showing info from 10 AM')).toBeVisible();
  });

  test('on a later day gives the date in the banner', async () => {
    const phone = await launchApp({ content });
    phone.server.fault = 'unreachable';
    phone.clock.now = new Date('2027-06-11T14:00:00Z');
    await restartApp(phone);
    expect(screen.getByText('Showing info from Jun 9, 10 AM')).toBeVisible();
  });
});
