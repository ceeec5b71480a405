import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from '../../dev/fakes/fakePhone';
import { App } from '../../src/App';

/** Runs every pending promise of the in-memory fakes, and renders the result. */
export async function flushEffects(): Promise<void> {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Advances both the phone's clock and the app's timers. */
export async function advanceTime(
  phone: FakePhone,
  durationMs: number,
): Promise<void> {
  phone.clock.now = new Date(phone.clock.now.getTime() + durationMs);
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Applies a change from outside the app, such as an edit or a lost connection. */
export async function simulateChange(change: () => void): Promise<void> {
  act(change);
  await flushEffects();
}

/** Renders the real app on `phone`, with fake timers, and lets it sync. */
export async function renderApp(phone: FakePhone): Promise<void> {
  jest.useFakeTimers();
  render(<App services={phone.services} />);
  await flushEffects();
  // The first screen mounts once the settings are read, and starts its own reads.
  await flushEffects();
}

/** Launches a fresh install. `path` is a deep link, such as "places/heron-lake". */
export async function launchApp({
  path,
  ...options
}: FakePhoneOptions & { path?: string } = {}): Promise<FakePhone> {
  const phone = createFakePhone(options);
  phone.links.initialUrl = path ? `tamarack://${path}` : null;
  await renderApp(phone);
  return phone;
}

/** Ends the app and launches it again with the same storage. */
export async function restartApp(phone: FakePhone): Promise<void> {
  screen.unmount();
  await renderApp(phone);
}

export async function pressControl(
  role: 'button' | 'link' | 'tab' | 'checkbox' | 'radio',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Adds the property to the favorites from its own screen, and returns Home. */
export async function addFavorite(
  phone: FakePhone,
  propertyId: string,
): Promise<void> {
  await simulateChange(() =>
    phone.links.emitUrl(`tamarack://places/${propertyId}`),
  );
  await pressButton(/^Add .* to favorites$/);
  await pressButton('Back');
}

/** Returns the names of the listed properties, from top to bottom. */
export function getListedNames(): string[] {
  return screen
    .queryAllByTestId('property-name')
    .map(element => element.props.children);
}
