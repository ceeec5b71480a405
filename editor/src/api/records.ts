/** The routes that every kind of record shares, typed from the OpenAPI file. */

import type { paths } from '../../../src/api/schema';
import { fetchClient, type Schemas } from './client';

/** Keys are path segments of both the API and the console. */
export const CONTENT_KINDS = {
  alerts: { collection: 'alerts', noun: 'alert', title: 'Alerts' },
  properties: {
    collection: 'properties',
    noun: 'property',
    title: 'Properties',
  },
  trails: { collection: 'trails', noun: 'trail', title: 'Trails' },
  'map-features': {
    collection: 'mapFeatures',
    noun: 'map feature',
    title: 'Map features',
  },
  amenities: { collection: 'amenities', noun: 'amenity', title: 'Amenities' },
  events: { collection: 'events', noun: 'event', title: 'Events' },
  'must-sees': { collection: 'mustSees', noun: 'must-see', title: 'Must-sees' },
  regions: { collection: 'regions', noun: 'region', title: 'Regions' },
  'shop-categories': {
    collection: 'shopCategories',
    noun: 'shop category',
    title: 'Shop',
  },
} satisfies Record<
  string,
  { collection: Schemas['Collection']; noun: string; title: string }
>;

export type ContentKind = keyof typeof CONTENT_KINDS;
export type RecordKind = ContentKind | 'staff';
export type ListKind = RecordKind | 'history';

type Json<Message> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : never;
type ListOperation<Kind extends ListKind> = paths[`/admin/${Kind}`]['get'];

export type ListQuery<Kind extends ListKind> = NonNullable<
  ListOperation<Kind>['parameters']['query']
>;
export type ListItem<Kind extends ListKind> =
  Json<ListOperation<Kind>['responses'][200]> extends { items: (infer Item)[] }
    ? Item & { id: string }
    : never;

export interface RecordVersion {
  id: string;
  version: number;
}
export type StoredRecord<Kind extends RecordKind> = RecordVersion &
  Json<paths[`/admin/${Kind}/{id}`]['get']['responses'][200]>;
export type RecordBody<Kind extends RecordKind> =
  | Json<paths[`/admin/${Kind}`]['post']['requestBody']>
  | Omit<Json<paths[`/admin/${Kind}/{id}`]['put']['requestBody']>, 'version'>;

/** On one bar of signal a request can hang, and the editor must be able to retry. */
const SAVE_TIMEOUT_MS = 30_000;

export function createSaveSignal(): AbortSignal {
  return AbortSignal.timeout(SAVE_TIMEOUT_MS);
}

// openapi-fetch cannot relate a generic path to its parameters and response,
// so these functions widen `kind` and state the types in their signatures.

export async function listRecords<Kind extends ListKind>(
  kind: Kind,
  query: ListQuery<Kind>,
  signal?: AbortSignal,
): Promise<{ items: ListItem<Kind>[]; total: number }> {
  const { data } = await fetchClient.GET(`/admin/${kind as ListKind}`, {
    params: { query: query as never },
    signal,
  });
  return data as never;
}

export async function loadRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): Promise<StoredRecord<Kind>> {
  const { data } = await fetchClient.GET(`/admin/${kind as RecordKind}/{id}`, {
    params: { path: { id } },
  });
  return data as never;
}

/** Creates a record, or replaces `existing` unless it has changed since. */
export async function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  body: RecordBody<Kind>,
  existing: RecordVersion | null,
): Promise<StoredRecord<Kind>> {
  const path = `/admin/${kind as RecordKind}` as const;
  const signal = createSaveSignal();
  const { data } = existing
    ? await fetchClient.PUT(`${path}/{id}`, {
        params: { path: { id: existing.id } },
        body: { ...(body as object), version: existing.version } as never,
        signal,
      })
    : await fetchClient.POST(path, { body: body as never, signal });
  return data as never;
}

export async function deleteRecord(
  kind: ContentKind,
  { id, version }: RecordVersion,
) {
  await fetchClient.DELETE(`/admin/${kind}/{id}`, {
    params: { path: { id }, query: { version } },
  });
}
