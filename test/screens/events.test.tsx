import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  simulateChange,
} from '../support/app';
import {
  createEvent,
  createProperty,
  createRegion,
} from '../support/factories';

const REGISTRATION_URL = 'https://events.example.org/walk';

const content = {
  regions: [createRegion(), createRegion({ id: 'coast', name: 'Coast' })],
  properties: [
    createProperty(),
    createProperty({ id: 'gull', name: 'Gull Point', regionId: 'coast' }),
  ],
  events: [
    createEvent({
      id: 'walk',
      title: 'Event: walk',
      registrationUrl: REGISTRATION_URL,
    }),
    createEvent({
      id: 'kites',
      title: 'Event: kites',
      propertyId: 'gull',
      start: '2027-07-04T14:00:00Z',
      end: '2027-07-04T18:00:00Z',
    }),
    createEvent({
      id: 'thaw',
      title: 'Event: thaw',
      registrationUrl: REGISTRATION_URL,
      start: '2027-03-01T14:00:00Z',
      end: '2027-03-01T18:00:00Z',
    }),
  ],
};

function getListedTitles() {
  return screen
    .queryAllByText(/^Event: /)
    .map(element => element.props.children);
}

test('events that have not ended are listed by date', async () => {
  await launchApp({ content, path: 'events' });
  expect(getListedTitles()).toEqual(['Event: walk', 'Event: kites']);
});

test('"This weekend" filters by date', async () => {
  await launchApp({ content, path: 'events' });
  await pressControl('checkbox', 'This weekend');
  expect(getListedTitles()).toEqual(['Event: walk']);
});

test('a start date after the end date moves the end with it', async () => {
  await launchApp({ content, path: 'events' });
  await pressButton('Dates');
  await pressButton(/^From/);
  fireEvent.changeText(screen.getByLabelText('From picker'), '2027-07-04');
  await pressButton('Show events');
  expect(getListedTitles()).toEqual(['Event: kites']);
});

test('a region filters the events', async () => {
  await launchApp({ content, path: 'events' });
  await pressButton('All regions');
  await pressControl('checkbox', 'Coast');
  await pressButton('Show 1 event');
  expect(getListedTitles()).toEqual(['Event: kites']);
});

test('Register opens the registration URL', async () => {
  const phone = await launchApp({ content, path: 'events/walk' });
  await pressButton('Register');
  expect(phone.links.openedUrls).toEqual([REGISTRATION_URL]);
});

test('an event that has ended offers no registration', async () => {
  await launchApp({ content, path: 'events/thaw' });
  expect(screen.getByText('This event has ended')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('Share sends what, when and where', async () => {
  const phone = await launchApp({ content, path: 'events/kites' });
  await pressButton('Share');
  expect(phone.links.sharedTexts).toEqual([
    'Event: kites\nSun, Jul 4 · 10 AM – 2 PM\nGull Point\ntamarack://events/kites',
  ]);
});

test('an open event that is deleted says so', async () => {
  const phone = await launchApp({ content, path: 'events/walk' });
  await simulateChange(() => phone.server.publish({ events: [] }));
  expect(screen.getByText('This event is no longer listed.')).toBeVisible();
});

test('an event in another year shows that year', async () => {
  await launchApp({
    content,
    path: 'events/kites',
    now: '2026-12-01T14:00:00Z',
  });
  expect(screen.getByText('Sun, Jul 4, 2027')).toBeVisible();
});
