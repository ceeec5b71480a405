import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import type { SampleContent, Schemas } from '../sample/types';

interface Reply {
  status: number;
  contentType?: string;
  body?: string | Buffer;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

function createJsonReply(value: unknown, status = 200): Reply {
  const body = JSON.stringify(value);
  return { status, contentType: 'application/json', body };
}

function selectContent(
  content: SampleContent,
  query: URLSearchParams,
): Schemas['Content'] {
  if (query.get('since') === content.revision) {
    return { revision: content.revision };
  }
  return query.get('includeMaps') === 'false'
    ? { ...content, trails: undefined, mapFeatures: undefined }
    : content;
}

function selectPropertyMap(
  { trails, mapFeatures }: SampleContent,
  { id, mapUpdatedAt }: Schemas['Property'],
): Schemas['PropertyMap'] {
  return {
    propertyId: id,
    mapUpdatedAt,
    trails: trails.filter(({ propertyId }) => propertyId === id),
    mapFeatures: mapFeatures.filter(({ propertyId }) => propertyId === id),
  };
}

/** Creates a server for the content.json and images/ in `directory`. It stores nothing. */
export function createFakeApi(directory: string): Server {
  const content: SampleContent = JSON.parse(
    readFileSync(path.join(directory, 'content.json'), 'utf8'),
  );
  const imagePaths = readdirSync(path.join(directory, 'images')).map(
    fileName => `/images/${fileName}`,
  );

  function routeRequest(method: string | undefined, url: URL): Reply {
    const { pathname } = url;
    const isDeviceUpdate = method === 'PUT' && pathname.startsWith('/devices/');
    if (method === 'OPTIONS' || isDeviceUpdate) {
      return { status: 204 };
    }
    if (pathname === '/content') {
      return createJsonReply(selectContent(content, url.searchParams));
    }
    const property = content.properties.find(
      ({ id }) => pathname === `/properties/${id}/map`,
    );
    if (property) {
      return createJsonReply(selectPropertyMap(content, property));
    }
    if (imagePaths.includes(pathname)) {
      const body = readFileSync(path.join(directory, pathname));
      return { status: 200, contentType: 'image/jpeg', body };
    }
    return createJsonReply({ message: 'Not Found', fieldErrors: {} }, 404);
  }

  return createServer((request, response) => {
    const url = new URL(`http://localhost${request.url}`);
    const { status, contentType, body } = routeRequest(request.method, url);
    response.writeHead(status, {
      ...CORS_HEADERS,
      ...(contentType && { 'Content-Type': contentType }),
    });
    response.end(body);
  });
}
