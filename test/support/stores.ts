import type { FakePhone } from '../../dev/fakes/fakePhone';
import { startLifecycle } from '../../src/offline/lifecycle';
import { createStores } from '../../src/offline/stores';

/** Runs every pending promise of the in-memory fakes. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the app's state and sync on `phone`, with no screens. */
export async function startStores(phone: FakePhone) {
  jest.useFakeTimers();
  const stores = createStores(phone.services);
  const stopApp = startLifecycle(phone.services, stores);
  await flushPromises();
  return {
    ...stores,
    stopApp,
    getCatalog: () => stores.catalog.store.getState().cache?.catalog,
  };
}

/** Ends `app`, and starts it again with the same storage and no connection. */
export function restartOffline(phone: FakePhone, app: { stopApp(): void }) {
  app.stopApp();
  phone.device.setState({ isConnected: false });
  return startStores(phone);
}
