import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  advanceTime,
  getListedNames,
  pressButton,
  pressControl,
  renderApp,
  simulateChange,
} from '../support/app';
import { createMapFeature, createProperty } from '../support/factories';
import {
  CONTENT,
  getMapProps,
  launchMap,
  locateAt,
  panTo,
  walkTo,
} from '../support/map';

const BANNER_TEXT = 'Turn on location to see yourself on the map';
const DENIED = { ...locateAt(43), permissions: { location: 'denied' } };

test('acceptance 9: with location denied there is a banner, no dot, and search sorts by name', async () => {
  const properties = [
    createProperty({ id: 'near', name: 'Willow Point', lat: 43 }),
    createProperty({ id: 'far', name: 'Aspen Hill', lat: 41 }),
  ];
  await launchMap({ path: 'map', content: { properties }, ...DENIED });
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(getMapProps().visitor).toBeNull();

  await pressControl('tab', 'Explore');

  expect(getListedNames()).toEqual(['Aspen Hill', 'Willow Point']);
});

test.each([
  ['is denied', DENIED],
  [
    'is switched off on the phone',
    { ...locateAt(42), isLocationSwitchedOff: true },
  ],
])(
  'the banner links to Settings when location %s',
  async (_name, conditions) => {
    const phone = await launchMap(conditions);

    await pressButton('Settings');

    expect(phone.device.getState().settingsOpenCount).toBe(1);
  },
);

describe("the phone's location switch", () => {
  test('turned off removes the dot', async () => {
    const { device } = await launchMap(locateAt(42.03));

    await simulateChange(() =>
      device.setState({ isLocationSwitchedOff: true }),
    );

    expect(getMapProps().visitor).toBeNull();
  });

  test('turned on in Settings removes the banner before the first fix', async () => {
    const { device } = await launchMap({
      permissions: { location: 'granted' },
      isLocationSwitchedOff: true,
    });
    await simulateChange(() => device.setState({ isForeground: false }));

    await simulateChange(() =>
      device.setState({ isLocationSwitchedOff: false, isForeground: true }),
    );

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

test('opening the map does not prompt for location', async () => {
  const phone = await launchMap();

  expect(phone.device.getState().promptedPermissions).toEqual([]);
});

test('locate-me gives the reason, prompts, and then centers on the visitor', async () => {
  await launchMap({ position: locateAt(42.5).position });

  await pressButton(/^Locate me/);
  await pressButton('Continue');

  expect(getMapProps().camera).toEqual({
    center: { lat: 42.5, lng: -74 },
    zoom: 15,
  });
});

test('an approximate position shows its accuracy circle and no banner', async () => {
  await launchMap(locateAt(42.03, -74, 3000));

  expect(getMapProps().visitor).toMatchObject({ accuracyM: 3000 });
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('the dot is not snapped to a trail 8 m away', async () => {
  await launchMap(locateAt(42.03, -74.0001));

  expect(getMapProps().visitor).toMatchObject({ lat: 42.03, lng: -74.0001 });
});

describe('the camera', () => {
  test('follows the visitor', async () => {
    const phone = await launchMap({ path: 'map', ...locateAt(42.03) });

    await walkTo(phone, 42.031);

    expect(getMapProps().camera.center).toEqual({ lat: 42.031, lng: -74 });
  });

  test('zooms out to fit the circle of an approximate position', async () => {
    await launchMap(locateAt(42.03, -74, 3000));

    await pressButton(/^Locate me/);

    // 6 km is 423 points at zoom 13, and 846 at zoom 14. The window is 750 wide.
    expect(getMapProps().camera.zoom).toBe(13);
  });

  test('stops following after a pan', async () => {
    const phone = await launchMap({ path: 'map', ...locateAt(42.03) });

    await panTo(42.05, -74, 15);
    await walkTo(phone, 42.031);

    expect(getMapProps().camera).toBeNull();
  });

  test('resumes following on locate-me', async () => {
    const phone = await launchMap({ path: 'map', ...locateAt(42.03) });
    await panTo(42.05, -74, 15);

    await pressButton(/^Locate me/);
    await walkTo(phone, 42.031);

    expect(getMapProps().camera.center).toEqual({ lat: 42.031, lng: -74 });
  });
});

test('a position update hands the map the same overlays and handlers', async () => {
  const phone = await launchMap({ path: 'map', ...locateAt(42.03) });
  const before = getMapProps();

  await walkTo(phone, 42.03001);

  expect(getMapProps().visitor.lat).toBe(42.03001);
  for (const name of ['lines', 'markers', 'onLinePress', 'onMarkerPress']) {
    expect(getMapProps()[name]).toBe(before[name]);
  }
});

test('after 120 s with no position the dot turns grey and shows its age', async () => {
  const phone = await launchMap(locateAt(42.03));
  await advanceTime(phone, 119_000);
  expect(getMapProps().visitor.isStale).toBe(false);

  await advanceTime(phone, 61_000);

  expect(getMapProps().visitor.isStale).toBe(true);
  expect(screen.getByText('Last located 3 min ago')).toBeOnTheScreen();
});

test('standing still does not turn the dot grey', async () => {
  const phone = await launchMap(locateAt(42.03));

  await advanceTime(phone, 100_000);
  await walkTo(phone, 42.03);
  await advanceTime(phone, 100_000);

  expect(getMapProps().visitor.isStale).toBe(false);
});

test.each([
  ['another tab opens', () => pressControl('tab', 'Wallet')],
  [
    'the app leaves the foreground',
    phone =>
      simulateChange(() => phone.device.setState({ isForeground: false })),
  ],
])('GPS updates stop when %s', async (_name, leaveMap) => {
  const phone = await launchMap(locateAt(42.03));
  expect(phone.device.getState().locationWatches).toContain('fine');

  await leaveMap(phone);

  expect(phone.device.getState().locationWatches).not.toContain('fine');
});

describe('Where am I', () => {
  async function openWhereAmI() {
    const mapFeatures = [
      createMapFeature(),
      createMapFeature({
        id: 'privy',
        kind: 'restroom',
        name: 'Privy',
        lat: 42.02,
      }),
    ];
    const phone = await launchMap({
      ...locateAt(42.01, -73.99),
      content: { mapFeatures },
    });
    await simulateChange(() => phone.device.setState({ isConnected: false }));
    await pressButton('Where am I');
    return phone;
  }

  test.each([
    '42.01000° N, 73.99000° W',
    'Accurate to 30 ft',
    'Nearest trail · 0.5 mi west',
    'Nearest parking · 0.7 mi south',
    'Nearest restroom · 0.7 mi north',
    /^10 hr \d+ min until sunset$/,
  ])('shows %s while offline', async text => {
    await openWhereAmI();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shares the coordinates with their accuracy and time', async () => {
    const phone = await openWhereAmI();

    await pressButton('Share');

    expect(phone.links.sharedTexts).toEqual([
      'My location: 42.01000, -73.99000\nAccurate to 30 ft, as of 10 AM',
    ]);
  });

  test('does not call a map that is not downloaded empty', async () => {
    const phone = createFakePhone({ content: CONTENT, ...locateAt(42.03) });
    phone.server.mapFault = 'unreachable';
    await renderApp(phone);
    await pressControl('tab', 'Map');

    await pressButton('Where am I');

    expect(
      screen.getAllByText("The map here isn't downloaded yet"),
    ).toHaveLength(3);
  });

  test('says so when nothing is mapped nearby', async () => {
    await launchMap(locateAt(44));

    await pressButton('Where am I');

    expect(screen.getAllByText('None mapped within 5.0 mi')).toHaveLength(3);
  });
});
