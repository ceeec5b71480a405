import { isTransientError, type ApiClient } from '../api/client';
import type { PushService } from '../services/push';
import type { Clock } from '../services/system';
import type { StoredValue } from './storedValue';
import { coalesceRuns } from './tasks';

export interface RegistrationSources {
  api: ApiClient;
  push: PushService;
  clock: Clock;
  registeredToken: StoredValue<string | null>;
  /** The properties to be notified of: empty with alerts off, null if unknown. */
  getSubscribedIds(): string[] | null;
}

export interface RegistrationSync {
  /** Brings the server's registration up to date. Never rejects. */
  syncRegistration(): Promise<void>;
  /** Syncs again if the last sync met a transient error. */
  retryIfFailed(): void;
}

/**
 * Sends one request at a time, and skips a state that the server has
 * acknowledged since launch.
 */
export function createRegistrationSync({
  api,
  push,
  clock,
  registeredToken,
  getSubscribedIds,
}: RegistrationSources): RegistrationSync {
  let acknowledgedState: string | null = null;
  let hasTransientFailure = false;

  async function sendState(pushToken: string, favoritePropertyIds: string[]) {
    const state = JSON.stringify([pushToken, favoritePropertyIds]);
    if (state === acknowledgedState) {
      return;
    }
    // A request that fails may still have reached the server.
    acknowledgedState = null;
    const updatedAt = clock.getNow().toISOString();
    await api.putDevice({ pushToken, favoritePropertyIds, updatedAt });
    acknowledgedState = state;
  }

  async function updateRegistration() {
    const propertyIds = getSubscribedIds();
    if (!propertyIds) {
      return;
    }
    await registeredToken.loadValue();
    const previousToken = registeredToken.store.getState().value;
    // A phone that never subscribed requests no token and sends nothing.
    const token =
      propertyIds.length > 0 ? await push.getToken() : previousToken;
    if (!token) {
      return;
    }
    if (token !== previousToken) {
      if (previousToken) {
        // If this fails, the server removes the token when the gateway rejects it.
        await sendState(previousToken, []).catch(() => undefined);
      }
      await registeredToken.updateValue(() => token);
    }
    await sendState(token, propertyIds);
  }

  const syncRegistration = coalesceRuns(async () => {
    hasTransientFailure = false;
    try {
      await updateRegistration();
    } catch (error) {
      hasTransientFailure = isTransientError(error);
    }
  });

  return {
    syncRegistration,
    retryIfFailed() {
      if (hasTransientFailure) {
        syncRegistration();
      }
    },
  };
}
