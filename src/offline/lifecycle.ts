import { MS_PER_MINUTE } from '../domain/calendar';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/types';
import { watchRevisions } from './revisionListener';
import type { Stores } from './stores';

const REFRESH_INTERVAL_MS = 6 * 60 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function startMinuteClock(
  { clock }: Services,
  { device }: Stores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function updateTime() {
    const now = clock.getNow();
    device.setState({ now });
    timer = setTimeout(
      updateTime,
      MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE),
    );
  }
  updateTime();
  return () => clearTimeout(timer);
}

function startPeriodicRefresh({ catalog }: Stores): Unsubscribe {
  const timer = setInterval(
    () => catalog.refreshCatalog({ shouldReshuffle: true }),
    REFRESH_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}

/** A weak signal can fail a request, and return with no connection event. */
function startRetryTimer({
  catalog,
  device,
  maps,
  registration,
}: Stores): Unsubscribe {
  const timer = setInterval(() => {
    if (device.getState().isConnected) {
      catalog.retryIfFailed();
      maps.retryIfFailed();
      registration.retryIfFailed();
    }
  }, RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}

function startRevisionRefresh(
  { network, config }: Services,
  { catalog }: Stores,
): Unsubscribe {
  return watchRevisions(network, config.apiBaseUrl, revision => {
    const { cache, hasRefreshFailed } = catalog.store.getState();
    if (revision !== cache?.revision || hasRefreshFailed) {
      catalog.refreshCatalog();
    }
  });
}

/** Starts what runs only while the app is on screen. */
function startForegroundWork(services: Services, stores: Stores): Unsubscribe {
  const { catalog, device, favorites, permissions, settings } = stores;
  const { syncRegistration } = stores.registration;
  // These repeat a read that failed, as it can while the phone is locked.
  settings.loadValue();
  favorites.loadValue();
  // At launch there is no cache yet, and the first shuffle is already random.
  catalog.refreshCatalog({
    shouldReshuffle: catalog.store.getState().cache !== null,
  });
  permissions.checkPermissions().then(syncRegistration);

  let stopRevisionRefresh = startRevisionRefresh(services, stores);
  return combineSubscriptions([
    startMinuteClock(services, stores),
    startPeriodicRefresh(stores),
    startRetryTimer(stores),
    device.subscribe((state, previous) => {
      if (state.isConnected && !previous.isConnected) {
        catalog.refreshCatalog();
        syncRegistration();
        stopRevisionRefresh();
        stopRevisionRefresh = startRevisionRefresh(services, stores);
      }
    }),
    () => stopRevisionRefresh(),
  ]);
}

/** Loads what is stored, and keeps it in step with the device and the server. */
export function startLifecycle(
  services: Services,
  stores: Stores,
): Unsubscribe {
  const { catalog, device, favorites, maps, permissions, settings } = stores;
  const { syncRegistration } = stores.registration;
  // Storage is read in this order, so the first screen waits for small records only.
  settings.loadValue();
  favorites.loadValue();
  catalog.loadCache();

  let stopForegroundWork: Unsubscribe | null = null;
  return combineSubscriptions([
    services.network.watchConnection(isConnected =>
      device.setState({ isConnected }),
    ),
    services.system.watchForeground(isForeground => {
      device.setState({ isForeground });
      if (isForeground) {
        stopForegroundWork ??= startForegroundWork(services, stores);
      } else {
        stopForegroundWork?.();
        stopForegroundWork = null;
      }
    }),
    services.push.onMessage(() => catalog.refreshCatalog()),
    catalog.store.subscribe((state, previous) => {
      if (state.cache !== previous.cache) {
        maps.syncMaps();
      }
    }),
    favorites.store.subscribe(syncRegistration),
    settings.store.subscribe(syncRegistration),
    permissions.store.subscribe(syncRegistration),
    () => stopForegroundWork?.(),
  ]);
}
