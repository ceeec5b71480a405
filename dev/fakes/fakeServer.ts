import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { DeviceRegistration } from '../../src/api/client';
import {
  COLLECTION_NAMES,
  EMPTY_CATALOG,
  type Catalog,
  type MapFeature,
  type PropertyMap,
  type Trail,
} from '../../src/domain/content';
import type { SocketHandlers } from '../../src/services/network';
import type { Unsubscribe } from '../../src/services/types';

export type ServerContent = Catalog & {
  trails: Trail[];
  mapFeatures: MapFeature[];
};

/** `hang` never answers; `html` is a Wi-Fi login page with status 200. */
export type ServerFault = 'unreachable' | 'hang' | 'html' | 'status_500';

export interface FakeServer {
  content: ServerContent;
  fault: ServerFault | null;
  /** Applies to map requests only. */
  mapFault: ServerFault | null;
  /** Each request as "GET /content", in order. */
  requests: string[];
  /** Favorite property ids, by push token. */
  devices: Map<string, string[]>;
  sockets: Set<SocketHandlers>;
  /** Replaces whole collections under a new revision, as an edit does. */
  publish(collections: Partial<ServerContent>): void;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Unsubscribe;
}

const FIRST_REVISION_MS = Date.parse('2027-01-01T00:00:00.000Z');

function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );
}

/** The content API in memory, for tests. */
export function createFakeServer(
  initialContent: Partial<ServerContent> = {},
): FakeServer {
  const snapshots = new Map<string, ServerContent>();
  let revision = '';

  function getContent(since: string | null) {
    const previous = snapshots.get(since ?? '');
    const changedNames = COLLECTION_NAMES.filter(
      name => server.content[name] !== previous?.[name],
    );
    return {
      revision,
      ...Object.fromEntries(
        changedNames.map(name => [name, server.content[name]]),
      ),
    };
  }

  function getPropertyMap(propertyId: string): PropertyMap | undefined {
    const { properties, trails, mapFeatures } = server.content;
    const property = properties.find(({ id }) => id === propertyId);
    return (
      property && {
        propertyId,
        mapUpdatedAt: property.mapUpdatedAt,
        trails: trails.filter(trail => trail.propertyId === propertyId),
        mapFeatures: mapFeatures.filter(
          feature => feature.propertyId === propertyId,
        ),
      }
    );
  }

  function putDevice({ pushToken, favoritePropertyIds }: DeviceRegistration) {
    if (favoritePropertyIds.length > 0) {
      server.devices.set(pushToken, favoritePropertyIds);
    } else {
      server.devices.delete(pushToken);
    }
    return null;
  }

  /** Returns undefined for 404. */
  function routeRequest({
    url = '',
    params,
    data,
  }: InternalAxiosRequestConfig): unknown {
    const [, resource, id = ''] = url.split('/');
    switch (resource) {
      case 'content':
        return getContent(params.since);
      case 'properties':
        return getPropertyMap(id);
      case 'devices':
        return putDevice(JSON.parse(data));
    }
  }

  const server: FakeServer = {
    content: { ...EMPTY_CATALOG, trails: [], mapFeatures: [] },
    fault: null,
    mapFault: null,
    requests: [],
    devices: new Map(),
    sockets: new Set(),

    publish(collections) {
      server.content = { ...server.content, ...collections };
      revision = new Date(FIRST_REVISION_MS + snapshots.size).toISOString();
      snapshots.set(revision, server.content);
      server.sockets.forEach(socket =>
        socket.onMessage(JSON.stringify({ revision })),
      );
    },

    async httpAdapter(config) {
      server.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
      const createResponse = (status: number, data?: string) => ({
        status,
        data,
        config,
        statusText: '',
        headers: {},
      });
      const createStatusError = (status: number) =>
        new AxiosError(
          `Status ${status}`,
          undefined,
          config,
          null,
          createResponse(status),
        );

      const mapFault = config.url?.endsWith('/map') ? server.mapFault : null;
      switch (server.fault ?? mapFault) {
        case 'unreachable':
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        case 'hang':
          return waitForAbort(config);
        case 'html':
          return createResponse(200, '<html>Sign in to use this Wi-Fi</html>');
        case 'status_500':
          throw createStatusError(500);
      }
      const body = routeRequest(config);
      if (body === undefined) {
        throw createStatusError(404);
      }
      return createResponse(200, JSON.stringify(body));
    },

    openSocket(_url, handlers) {
      server.sockets.add(handlers);
      return () => {
        server.sockets.delete(handlers);
      };
    },
  };
  server.publish(initialContent);
  return server;
}
