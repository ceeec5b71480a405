import { memoizeByIdentity, moveToFront } from '../collections';
import type { Property } from '../content';
import type { LatLng } from '../distance';
import { normalizeSearchText, searchProperties } from '../search';

const getSearchName = memoizeByIdentity(({ name }: Property) =>
  normalizeSearchText(name),
);

/** Searches as Explore does, but lists matches by name before those by summary. */
export function suggestProperties(
  properties: readonly Property[],
  query: string,
  position: LatLng | null,
): Property[] {
  const results = searchProperties(
    properties,
    { query, regionIds: [], types: [] },
    position,
  );
  const text = normalizeSearchText(query);
  return moveToFront(results, property =>
    getSearchName(property).includes(text),
  );
}
