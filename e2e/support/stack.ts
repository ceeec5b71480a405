import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  DEVELOPMENT_PORTS,
  getLocalUrl,
  getPushGatewayUrl,
  getSiblingDatabaseUrl,
  type Ports,
  type Stack,
} from '../../dev/stack/stack';

/** The first of ten consecutive ports. Each value has its own database and files. */
export const PORT_BASE = Number(process.env.E2E_PORT_BASE || 9100);

const ports = Object.fromEntries(
  Object.keys(DEVELOPMENT_PORTS).map((name, index) => [
    name,
    PORT_BASE + index,
  ]),
) as Ports;

const instanceName = `tamarack_e2e_${PORT_BASE}`;

export const E2E_STACK: Stack = {
  ports,
  apiHost: '127.0.0.1',
  // The API serves the built console, as it does in production.
  consoleUrl: `${getLocalUrl(ports.api)}/console/`,
  databaseUrl: getSiblingDatabaseUrl(instanceName),
  dataDirectory: path.join(tmpdir(), instanceName),
};

export const API_URL = getLocalUrl(ports.api);
/** The phone with the panel that simulates the network, permissions and position. */
export const PREVIEW_URL = getLocalUrl(ports.preview);
/** The phone alone. */
export const PHONE_URL = `${PREVIEW_URL}/phone.html`;
export const CONSOLE_URL = E2E_STACK.consoleUrl;
export const PUSH_GATEWAY_URL = getPushGatewayUrl(E2E_STACK);
/** Lists the mail that the server sent. */
export const INBOX_URL = getLocalUrl(ports.inbox);
