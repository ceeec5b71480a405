import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';

import { SetupError } from './errors';
import type { Service } from './services';
import { ROOT_DIRECTORY } from './stack';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Throws if a port is taken, since the other process would pass for the service. */
export async function checkPortsAreFree(services: Service[]) {
  for (const { name, ports } of services) {
    for (const port of ports) {
      if (await isListening(port)) {
        throw new SetupError(
          `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
        );
      }
    }
  }
}

/** Starts `services` and waits until all are ready. When one exits, the others are stopped. */
export async function startServices(
  services: Service[],
  env: Record<string, string>,
) {
  const { commands, result } = concurrently(
    services.map(({ name, command }) => ({ name, command, env })),
    {
      cwd: ROOT_DIRECTORY,
      prefix: 'name',
      prefixColors: ['auto'],
      padPrefix: true,
      killOthersOn: ['failure', 'success'],
    },
  );
  let hasExited = false;
  /** Resolves after the last service exits, to whether Ctrl-C or success was the cause. */
  const cleanExit = result
    .then(
      () => true,
      () => false,
    )
    .finally(() => (hasExited = true));

  async function stopServices() {
    commands.forEach(command => command.kill());
    await cleanExit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (const { name, ports } of services) {
    for (const port of ports) {
      while (!(await isListening(port))) {
        if (hasExited || Date.now() > deadline) {
          await stopServices();
          throw new SetupError(
            `Startup ended before ${name} listened on port ${port}. See the output above.`,
          );
        }
        await sleep(POLL_INTERVAL_MS);
      }
    }
  }
  return { cleanExit, stopServices };
}
