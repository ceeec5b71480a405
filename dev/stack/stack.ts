import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const DEVELOPMENT_PORTS = {
  api: 8000,
  preview: 5173,
  console: 5174,
  metro: 8081,
  smtp: 1025,
  inbox: 1080,
  push: 8002,
};

export type Ports = typeof DEVELOPMENT_PORTS;

/** One instance of the server with everything around it. */
export interface Stack {
  ports: Ports;
  /** The address that the API listens on. */
  apiHost: string;
  consoleUrl: string;
  databaseUrl: string;
  /** Holds uploads, keys and whatever else the processes write. */
  dataDirectory: string;
}

export const DEVELOPMENT_STACK: Stack = {
  ports: DEVELOPMENT_PORTS,
  // Phones on the local network connect to the API.
  apiHost: '0.0.0.0',
  consoleUrl: `${getLocalUrl(DEVELOPMENT_PORTS.console)}/console/`,
  databaseUrl: process.env.DATABASE_URL || 'postgresql:///tamarack',
  dataDirectory: path.join(ROOT_DIRECTORY, '.local'),
};

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function getSiblingDatabaseUrl(
  name: string,
  databaseUrl = DEVELOPMENT_STACK.databaseUrl,
): string {
  // `URL` cannot parse every address that libpq accepts, such as postgresql://user@/db.
  return databaseUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function getPushGatewayUrl({ ports }: Stack): string {
  return `http://127.0.0.1:${ports.push}`;
}

export function getPushKeyDirectory({ dataDirectory }: Stack): string {
  return path.join(dataDirectory, 'push');
}

/** Returns the environment variables that every process of `stack` receives. */
export function getEnvironment(stack: Stack) {
  const pushGatewayUrl = getPushGatewayUrl(stack);
  const pushKeyDirectory = getPushKeyDirectory(stack);
  return {
    DATABASE_URL: stack.databaseUrl,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    TIME_ZONE: 'America/New_York',
    MEDIA_DIRECTORY: path.join(stack.dataDirectory, 'media'),
    CONSOLE_DIRECTORY: path.join(stack.dataDirectory, 'console'),
    CONSOLE_URL: stack.consoleUrl,
    SECURE_COOKIE: 'false',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(stack.ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Tamarack <tamarack@example.org>',
    APNS_URL: pushGatewayUrl,
    APNS_KEY_FILE: path.join(pushKeyDirectory, 'apns.p8'),
    APNS_KEY_ID: 'DEVKEY0001',
    APNS_TEAM_ID: 'DEVTEAM001',
    VAPID_KEY_FILE: path.join(pushKeyDirectory, 'vapid.pem'),
    VAPID_SUBJECT: 'mailto:dev@example.org',
    WEB_PUSH_ALLOWED_ORIGINS: pushGatewayUrl,
    PYTHONUNBUFFERED: '1',
    VITE_API_BASE_URL: getLocalUrl(stack.ports.api),
    VITE_PUSH_GATEWAY_URL: pushGatewayUrl,
  };
}
