import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushEffects,
  pressButton,
  pressControl,
  restartApp,
  simulateChange,
} from '../support/app';
import {
  createMappedProperty,
  createProperty,
  createTrail,
} from '../support/factories';
import {
  findMarker,
  getLineKinds,
  getMapProps,
  launchMap,
  locateAt,
  panTo,
  PARK_PATH,
  pressMarker,
} from '../support/map';

const FORT = createProperty({
  id: 'fort',
  name: 'Fort Alder',
  type: 'historic_site',
  lat: 44,
  lng: -78,
});
const STATE = {
  properties: [
    createMappedProperty(),
    createProperty({ id: 'neighbor', name: 'Otter Cove', lat: 42.02 }),
    FORT,
  ],
};

async function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Find a place'), query);
  await flushEffects();
}

test('acceptance 8: the topographic layer shows once chosen, and after a restart', async () => {
  const phone = await launchMap();
  expect(getMapProps().layer).toBe('street');

  await pressButton(/^Map layer/);
  await pressControl('radio', 'Topographic');
  expect(getMapProps().layer).toBe('topo');

  await restartApp(phone);
  expect(getMapProps().layer).toBe('topo');
});

describe('the state view', () => {
  beforeEach(() => launchMap({ path: 'map', content: STATE }));

  test('has a pin by type for a lone property, and a cluster for neighbors', () => {
    const icons = getMapProps().markers.map(marker => marker.icon);

    expect(icons.sort()).toEqual(['cluster-2', 'property-historic_site']);
  });

  test('draws no trails', () => {
    expect(getLineKinds()).toEqual([]);
  });

  test('zooms in on a tapped cluster until it splits', async () => {
    await pressMarker('2 places');

    expect(findMarker('Otter Cove')).toBeDefined();
  });

  test("leads from a pin's card to Property Detail", async () => {
    await pressMarker('Fort Alder');
    await pressButton('Details');

    expect(
      screen.getByRole('button', { name: 'Directions' }),
    ).toBeOnTheScreen();
  });

  test('jumps to a search result', async () => {
    await searchFor('alder');
    await pressButton(/Fort Alder/);

    expect(getMapProps().camera.center.lat).toBeCloseTo(44);
    expect(getMapProps().camera.center.lng).toBeCloseTo(-78);
  });

  test('says so when a search has no result', async () => {
    await searchFor('zzz');

    expect(screen.getByText('No places match.')).toBeOnTheScreen();
  });
});

test('submitting a search picks a match by name before one by summary', async () => {
  const properties = [
    createProperty({ name: 'Ash Point', summary: 'Near Fort Alder.' }),
    FORT,
  ];
  await launchMap({ path: 'map', content: { properties } });

  await searchFor('alder');
  fireEvent(screen.getByLabelText('Find a place'), 'submitEditing');

  expect(screen.getByRole('heading', { name: 'Fort Alder' })).toBeOnTheScreen();
});

test('"Trail map" on Property Detail fits that property', async () => {
  await launchMap({ path: 'places/heron-lake', content: STATE });

  await pressButton('Trail map');

  expect(getMapProps().camera.center.lat).toBeCloseTo(42.03, 3);
  expect(getLineKinds()).toEqual(['moderate']);
});

test('a trail row on Property Detail opens that trail', async () => {
  await launchMap({ path: 'places/heron-lake' });

  await pressButton(/Gorge Trail/);

  expect(getLineKinds()).toEqual(['selected']);
});

test('the same params work a second time', async () => {
  const phone = await launchMap();
  await panTo(44, -78, 15);

  await simulateChange(() => phone.links.emitUrl(`tamarack://${PARK_PATH}`));

  expect(getMapProps().camera.center.lat).toBeCloseTo(42.03, 3);
});

test('returning to the tab leaves the camera where the visitor put it', async () => {
  await launchMap();
  await panTo(44, -78, 15);

  await pressControl('tab', 'Wallet');
  await pressControl('tab', 'Map');

  expect(getMapProps().camera).toBeNull();
});

test.each([
  ['has no map data', 'fort', 'This place has no trail map yet.'],
  ['was deleted', 'removed', 'This place is no longer listed.'],
])('a property that %s says so', async (_name, propertyId, expectedText) => {
  await launchMap({ path: `map?propertyId=${propertyId}`, content: STATE });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("panning to another property releases the first one's geometry", async () => {
  const distant = createMappedProperty({
    id: 'distant',
    lat: 44,
    mapBounds: { n: 44.01, s: 44, e: -74, w: -74 },
  });
  await launchMap({
    content: {
      properties: [createMappedProperty(), distant],
      trails: [createTrail()],
    },
  });
  const [lineBefore] = getMapProps().lines;

  await panTo(44, -74, 14);
  await panTo(42, -74, 14);

  // A new object means that the map was read from storage again.
  expect(getMapProps().lines[0].trail).toEqual(lineBefore.trail);
  expect(getMapProps().lines[0].trail).not.toBe(lineBefore.trail);
});

describe('offline', () => {
  async function restartOffline(phone) {
    await simulateChange(() => phone.device.setState({ isConnected: false }));
    phone.links.initialUrl = `tamarack://${PARK_PATH}`;
    await restartApp(phone);
  }

  test('a property never opened before has its trails, features, pin and the dot', async () => {
    await restartOffline(await launchMap({ path: 'home', ...locateAt(42.03) }));

    expect(getLineKinds()).toEqual(['moderate']);
    expect(findMarker('Main lot')).toBeDefined();
    expect(findMarker('Heron Lake State Park')).toBeDefined();
    expect(getMapProps().visitor).toMatchObject({ lat: 42.03 });
  });

  test('a notice explains the missing tiles and the age of the content', async () => {
    await restartOffline(await launchMap({ path: 'home' }));

    expect(
      screen.getByText(/gray\. Showing info from 10 AM$/),
    ).toBeOnTheScreen();
  });

  test('a map that is not stored says so, and appears after reconnecting', async () => {
    const phone = await launchMap({ path: 'home' });
    await phone.storage.removeMany(
      (await phone.storage.getAllKeys()).filter(key => key.startsWith('map')),
    );
    await restartOffline(phone);
    expect(
      screen.getByText("This trail map isn't downloaded yet."),
    ).toBeOnTheScreen();

    await simulateChange(() => phone.device.setState({ isConnected: true }));

    expect(getLineKinds()).toEqual(['moderate']);
  });

  test('with no content at all, the map offers a retry', async () => {
    await launchMap({ path: 'map', isConnected: false });

    expect(
      screen.getByText("Can't load park info. Try again."),
    ).toBeOnTheScreen();
  });
});
