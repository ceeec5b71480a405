import { getPushKeyDirectory, type Ports, type Stack } from './stack';

/** A long-running process, started in the repository's root. */
export interface Service {
  name: string;
  command: string;
  /** The service is ready once all of these accept connections. */
  ports: number[];
}

// `poetry -C server install` gives scripts such as `tamarack` a relative interpreter path, so
// they run only in server/. Modules of dev/ are imported from the repository's root.
const TAMARACK = 'poetry --directory server run tamarack';
export const PYTHON_MODULE = 'poetry --project server run python -m';

/** Returns the server and its stand-ins, which `npm run dev` and the browser tests share. */
export function getServerServices(stack: Stack): Service[] {
  const { ports, apiHost } = stack;
  return [
    {
      name: 'api',
      command: `${TAMARACK} serve --host ${apiHost} --port ${ports.api}`,
      ports: [ports.api],
    },
    { name: 'worker', command: `${TAMARACK} worker`, ports: [] },
    {
      name: 'push',
      command: `${PYTHON_MODULE} dev.push.main --port ${ports.push} --key-directory "${getPushKeyDirectory(stack)}"`,
      ports: [ports.push],
    },
    {
      name: 'mail',
      command: `${PYTHON_MODULE} dev.mail.server --smtp-port ${ports.smtp} --inbox-port ${ports.inbox}`,
      ports: [ports.smtp, ports.inbox],
    },
  ];
}

/** Returns the bundlers that serve the app to phones and to the browser. */
export function getAppServices(ports: Ports): Service[] {
  return [
    {
      name: 'metro',
      command: `react-native start --port ${ports.metro} --no-interactive`,
      ports: [ports.metro],
    },
    {
      name: 'preview',
      command: `vite dev/preview --port ${ports.preview} --strictPort --logLevel warn`,
      ports: [ports.preview],
    },
  ];
}

export function getConsoleService(ports: Ports): Service {
  return {
    name: 'console',
    command: `vite editor --port ${ports.console} --strictPort --logLevel warn`,
    ports: [ports.console],
  };
}

export function getFakeApiService(ports: Ports): Service {
  return {
    name: 'fake-api',
    command: `tsx dev/fake-api/main.ts --port ${ports.api}`,
    ports: [ports.api],
  };
}
