import { revisionMessageSchema } from '../api/validation';
import type { NetworkService } from '../services/network';
import type { Unsubscribe } from '../services/types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Jitter keeps every phone from reconnecting at once after a server restart. */
function calculateRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return limitMs * (0.5 + Math.random() / 2);
}

function parseRevision(text: string): string | null {
  try {
    return revisionMessageSchema.parse(JSON.parse(text)).revision;
  } catch {
    return null;
  }
}

/** Reports the server's revision on connecting and after each edit. */
export function watchRevisions(
  network: NetworkService,
  apiBaseUrl: string,
  onRevision: (revision: string) => void,
): Unsubscribe {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/content/revisions`;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): Unsubscribe {
    return network.openSocket(url, {
      onMessage(text) {
        const revision = parseRevision(text);
        if (revision) {
          failureCount = 0;
          onRevision(revision);
        }
      },
      onClose() {
        retryTimer = setTimeout(() => {
          closeSocket = openSocket();
        }, calculateRetryDelayMs(failureCount));
        failureCount += 1;
      },
    });
  }

  let closeSocket = openSocket();
  return () => {
    clearTimeout(retryTimer);
    closeSocket();
  };
}
