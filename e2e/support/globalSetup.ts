import { rmSync } from 'node:fs';
import path from 'node:path';
import { concurrently } from 'concurrently';

import {
  checkServerPackages,
  prepareServer,
  runDatabaseCommand,
} from '../../dev/stack/python';
import { checkPortsAreFree, startServices } from '../../dev/stack/runner';
import {
  getServerServices,
  PYTHON_MODULE,
  type Service,
} from '../../dev/stack/services';
import { getEnvironment, ROOT_DIRECTORY } from '../../dev/stack/stack';
import { E2E_STACK as stack } from './stack';

const env = getEnvironment(stack);
const previewDirectory = path.join(stack.dataDirectory, 'preview');
const accessLogPath = path.join(stack.dataDirectory, 'preview.log');

// A plain file server, because Vite allows one `vite preview` per checkout.
const PREVIEW_SERVICE: Service = {
  name: 'preview',
  command: `${PYTHON_MODULE} http.server ${stack.ports.preview} --bind 127.0.0.1 --protocol HTTP/1.1 --directory "${previewDirectory}" 2>"${accessLogPath}"`,
  ports: [stack.ports.preview],
};

/** E2E_WITHOUT=preview or console saves a build that the selected specs do not need. */
function isIncluded({ name }: { name: string }): boolean {
  return name !== process.env.E2E_WITHOUT;
}

async function buildBundles() {
  const builds = [
    {
      name: 'preview',
      command: `vite build dev/preview --outDir "${previewDirectory}" --logLevel error`,
      env,
    },
    {
      name: 'console',
      command: `vite build editor --outDir "${env.CONSOLE_DIRECTORY}" --logLevel error`,
      env,
    },
  ];
  const { result } = concurrently(builds.filter(isIncluded), {
    cwd: ROOT_DIRECTORY,
  });
  await result.catch(() => {
    throw new Error('A Vite build failed. See the output above.');
  });
}

function removeStackData() {
  runDatabaseCommand(stack, 'drop');
  rmSync(stack.dataDirectory, { recursive: true, force: true });
}

/** Starts the stack with the sample, and returns the function that removes it. */
export default async function startStack() {
  const services = [...getServerServices(stack), PREVIEW_SERVICE].filter(
    isIncluded,
  );
  await checkPortsAreFree(services);
  checkServerPackages(stack);
  // A run that failed to start, or was killed, leaves its data behind.
  removeStackData();
  await buildBundles();
  prepareServer(stack);
  const { stopServices } = await startServices(services, env);

  return async function stopStack() {
    await stopServices();
    removeStackData();
  };
}
