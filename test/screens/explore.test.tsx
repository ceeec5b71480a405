import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getListedNames,
  launchApp,
  pressButton,
  pressControl,
} from '../support/app';
import {
  createHoursRule,
  createProperty,
  createRegion,
} from '../support/factories';

const content = {
  regions: ['Lakes', 'Coast', 'Hills'].map(name =>
    createRegion({ id: name, name }),
  ),
  amenities: [
    { id: 'wheelchair', name: 'Wheelchair access', icon: 'accessible' },
  ],
  properties: [
    createProperty({
      id: '1',
      name: 'Alder Fort',
      type: 'historic_site',
      regionId: 'Lakes',
      lat: 44,
    }),
    createProperty({
      id: '2',
      name: 'Birch Park',
      regionId: 'Lakes',
      lat: 43,
      hours: [createHoursRule()],
    }),
    createProperty({
      id: '3',
      name: 'Cedar Manor',
      type: 'historic_site',
      regionId: 'Coast',
      lat: 42.1,
    }),
    createProperty({
      id: '4',
      name: 'Dogwood Mill',
      type: 'historic_site',
      regionId: 'Hills',
      amenityIds: ['wheelchair'],
    }),
  ],
};
const position = { lat: 42, lng: -74, accuracyM: 10 };
const ALPHABETICAL = [
  'Alder Fort',
  'Birch Park',
  'Cedar Manor',
  'Dogwood Mill',
];

function openExplore(options = {}) {
  return launchApp({ content, path: 'explore', ...options });
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('acceptance 2: two regions and a type list only historic sites of those regions', async () => {
  await openExplore();

  await pressControl('checkbox', 'Lakes');
  await pressControl('checkbox', 'Coast');
  await pressControl('checkbox', 'Historic site');

  expect(getListedNames()).toEqual(['Alder Fort', 'Cedar Manor']);
});

test('typing narrows the list', async () => {
  await openExplore();
  typeQuery('manor');
  expect(getListedNames()).toEqual(['Cedar Manor']);
});

test('no match shows the message', async () => {
  await openExplore();
  typeQuery('volcano');
  expect(screen.getByText('No places match. Clear filters.')).toBeVisible();
});

test('clearing the filters brings every place back', async () => {
  await openExplore();
  await pressControl('checkbox', 'Coast');
  typeQuery('manor');
  await pressButton('Clear filters');
  expect(getListedNames()).toEqual(ALPHABETICAL);
});

test('an amenity is chosen in the filter sheet', async () => {
  await openExplore();
  await pressButton('Filters');
  await pressControl('checkbox', 'Wheelchair access');
  await pressButton('Show 1 place');
  expect(getListedNames()).toEqual(['Dogwood Mill']);
});

test('"Open now" excludes places with no posted hours', async () => {
  await openExplore();
  await pressControl('checkbox', 'Open now');
  expect(getListedNames()).toEqual(['Birch Park']);
});

test('a place leaves "Open now" when it closes', async () => {
  const phone = await openExplore({ now: '2027-06-09T16:59:00-04:00' });
  await pressControl('checkbox', 'Open now');
  await advanceTime(phone, 60_000);
  expect(getListedNames()).toEqual([]);
});

test('a result opens its detail', async () => {
  await openExplore();
  await pressButton(/^Birch Park/);
  expect(screen.getByRole('heading', { name: 'Birch Park' })).toBeVisible();
});

describe('location', () => {
  test('opening the tab shows no permission prompt', async () => {
    const phone = await openExplore();
    expect(phone.device.getState().promptedPermissions).toEqual([]);
  });

  test('"Near me" gives a reason, then sorts by distance', async () => {
    await openExplore({ position });
    await pressButton('Near me');
    await pressButton('Continue');
    expect(getListedNames()).toEqual([
      'Dogwood Mill',
      'Cedar Manor',
      'Birch Park',
      'Alder Fort',
    ]);
  });

  test('a result shows its distance', async () => {
    await openExplore({ position, permissions: { location: 'granted' } });
    expect(screen.getByText('Hours not posted · 6.9 mi')).toBeVisible();
  });

  test('when denied, distances are hidden', async () => {
    await openExplore({ position, permissions: { location: 'denied' } });
    expect(screen.queryByText(/ mi$/)).toBeNull();
  });

  test('when denied, "Near me" leads to the system settings', async () => {
    const phone = await openExplore({ permissions: { location: 'denied' } });
    await pressButton('Near me');
    await pressButton('Open Settings');
    expect(phone.device.getState().settingsOpenCount).toBe(1);
  });

  test('with the phone\'s switch off, "Near me" leads to the system settings', async () => {
    const { device } = await launchApp({
      path: 'explore',
      permissions: { location: 'granted' },
      isLocationSwitchedOff: true,
    });
    await pressButton('Near me');
    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test('updates stop on a tab that shows no distance', async () => {
    const phone = await openExplore({
      position,
      permissions: { location: 'granted' },
    });
    await pressControl('tab', 'Home');
    expect(phone.device.getState().locationWatches).toEqual([]);
  });
});
