import { screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  simulateChange,
} from '../support/app';
import { createAlert, createSegment, createTrail } from '../support/factories';
import {
  CONTENT,
  findMarker,
  getLineKinds,
  getMapProps,
  launchMap,
  locateAt,
  pressMap,
  pressMarker,
  TRAIL_PATH,
} from '../support/map';

function getSegmentRow(name) {
  return within(screen.getByRole('checkbox', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 7: a tapped trail shows each segment length and their sum', async () => {
  await launchMap();

  await simulateChange(() => getMapProps().onLinePress(getMapProps().lines[0]));

  // 1.382 mi, 2.764 mi and 4.146 mi. The total is rounded after summing.
  expect(
    getSegmentRow(/Trailhead to Falls/).getByText('1.4 mi'),
  ).toBeOnTheScreen();
  expect(
    getSegmentRow(/Falls to Summit/).getByText('2.8 mi'),
  ).toBeOnTheScreen();
  expect(screen.getByText('4.1 mi')).toBeOnTheScreen();
});

test.each(['Gorge Trail', 'Moderate', 'Dirt', 'Wheelchair accessible'])(
  'the trail sheet shows "%s"',
  async text => {
    await launchMap({ path: TRAIL_PATH });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test.each([
  'Not rated',
  'Not listed',
  'Accessibility not assessed',
  'Segment 1',
])('a trail with no attributes shows "%s"', async text => {
  const trail = createTrail({
    difficulty: null,
    surface: '',
    segments: [createSegment({ name: '' })],
  });

  await launchMap({ path: TRAIL_PATH, content: { trails: [trail] } });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a tap 80 m beside a trail selects it at park zoom', async () => {
  await launchMap();

  await pressMap(42.03, -73.999);

  expect(getLineKinds()).toEqual(['selected']);
});

test('a tap far from any trail closes the sheet', async () => {
  await launchMap({ path: TRAIL_PATH });

  await pressMap(42.03, -73.98);

  expect(screen.queryByText('Total length')).toBeNull();
});

test('a tapped segment is highlighted on the map', async () => {
  await launchMap({ path: TRAIL_PATH });

  await pressControl('checkbox', /Falls to Summit/);

  const highlighted = getMapProps().lines.find(
    line => line.kind === 'highlighted',
  );
  expect(highlighted.coordinates).toEqual([
    [-74, 42.02],
    [-74, 42.06],
  ]);
});

test("a tapped segment is named in the sheet's header", async () => {
  await launchMap({ path: TRAIL_PATH });

  await pressControl('checkbox', /Falls to Summit/);

  expect(screen.getByText('Falls to Summit · 2.8 mi')).toBeOnTheScreen();
});

test("the visitor's segment shows the distance to each of its ends", async () => {
  await launchMap({ path: TRAIL_PATH, ...locateAt(42.03) });

  expect(
    getSegmentRow(/Falls to Summit/).getByText(
      'You are here · 0.7 mi to Falls · 2.1 mi to Summit',
    ),
  ).toBeOnTheScreen();
});

test('a visitor on the trail sees the distance to each end of it', async () => {
  await launchMap({ path: TRAIL_PATH, ...locateAt(42.01) });

  expect(screen.getByText('0.7 mi from trail start')).toBeOnTheScreen();
  expect(screen.getByText('3.5 mi to trail end')).toBeOnTheScreen();
});

test.each([
  ['400 m away', locateAt(42.03, -73.995)],
  ['with an approximate position', locateAt(42.03, -74, 2000)],
])('no segment is marked for a visitor %s', async (_name, conditions) => {
  await launchMap({ path: TRAIL_PATH, ...conditions });

  expect(screen.queryByText(/You are here/)).toBeNull();
});

test('a trail of 500 segments renders only the first rows', async () => {
  const segments = Array.from({ length: 500 }, (_, index) =>
    createSegment({
      id: `segment-${index}`,
      name: '',
      coordinates: [
        [-74, 42 + index / 10_000],
        [-74, 42 + (index + 1) / 10_000],
      ],
    }),
  );

  await launchMap({
    path: TRAIL_PATH,
    content: { trails: [createTrail({ segments })] },
  });

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

describe('a closure alert for a trail', () => {
  const alerts = [
    createAlert({
      severity: 'closure',
      trailId: 'gorge-trail',
      title: 'Rockfall',
    }),
    createAlert({ id: 'other', title: 'Shuttle runs' }),
  ];

  test('marks its line closed', async () => {
    await launchMap({ content: { alerts } });

    expect(getLineKinds()).toEqual(['closed']);
  });

  test('keeps the line marked while it is selected', async () => {
    await launchMap({ path: TRAIL_PATH, content: { alerts } });

    expect(getLineKinds()).toEqual(['selectedClosed']);
  });

  test("is in the trail's sheet, unlike the property's other alerts", async () => {
    await launchMap({ path: TRAIL_PATH, content: { alerts } });

    expect(screen.getByText('Rockfall')).toBeOnTheScreen();
    expect(screen.queryByText('Shuttle runs')).toBeNull();
  });
});

test('a closure alert for a feature marks its icon closed', async () => {
  await launchMap({
    content: {
      alerts: [createAlert({ severity: 'closure', mapFeatureId: 'main-lot' })],
    },
  });

  expect(findMarker('Main lot').icon).toBe('feature-parking-closed');
});

test.each([
  'Main lot',
  'Parking · Heron Lake State Park',
  'Fills by noon.',
  'Not wheelchair accessible',
  '0.5 mi east of you',
])('the feature sheet shows "%s"', async text => {
  await launchMap(locateAt(42));

  await pressMarker('Main lot');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['trail', /Gorge Trail/, 'Total length'],
  ['feature', /Main lot/, 'Fills by noon.'],
])(
  'a %s opens from the list of what is in view',
  async (_name, rowName, expectedText) => {
    await launchMap();

    await pressButton('List what is in view');
    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('a trail whose map is not downloaded', () => {
  async function openUndownloadedTrail() {
    const phone = createFakePhone({ content: CONTENT });
    phone.server.mapFault = 'unreachable';
    phone.links.initialUrl = `tamarack://${TRAIL_PATH}`;
    await renderApp(phone);
    return phone;
  }

  test('says when it will open', async () => {
    await openUndownloadedTrail();

    expect(
      screen.getByText('This trail opens as soon as its map is downloaded.'),
    ).toBeOnTheScreen();
  });

  test('opens by itself once the download succeeds', async () => {
    const phone = await openUndownloadedTrail();
    phone.server.mapFault = null;

    await advanceTime(phone, 60_000);

    expect(screen.getByText('Total length')).toBeOnTheScreen();
  });
});

test('the trail sheet shows a skeleton while its map is read from storage', async () => {
  const { links, storage } = await launchMap({ path: 'home' });
  jest.spyOn(storage, 'getMany').mockReturnValue(new Promise(() => {}));

  await simulateChange(() => links.emitUrl(`tamarack://${TRAIL_PATH}`));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('an open trail that is deleted says so', async () => {
  const phone = await launchMap({ path: TRAIL_PATH });
  const [property] = phone.server.content.properties;

  await simulateChange(() =>
    phone.server.publish({
      trails: [],
      properties: [{ ...property, mapUpdatedAt: '2027-06-09T00:00:00.000Z' }],
    }),
  );

  expect(screen.getByText('This trail is no longer listed.')).toBeOnTheScreen();
});

test("an open sheet pads the map, so that Google's logo stays visible", async () => {
  await launchMap({ path: TRAIL_PATH });
  expect(getMapProps().padding.bottom).toBeGreaterThan(0);

  await pressButton('Close');

  expect(getMapProps().padding.bottom).toBe(0);
});

test('Android back closes the sheet and stays on the map', async () => {
  await launchMap();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressMarker('Main lot');
  const [, handleBack] = addListener.mock.lastCall;

  await simulateChange(() => expect(handleBack()).toBe(true));

  expect(screen.queryByText('Fills by noon.')).toBeNull();
});
