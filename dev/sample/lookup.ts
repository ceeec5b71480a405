export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length}`);
  }
  return item;
}

export function getByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item {
  const item = items.find(candidate => candidate.name === name);
  if (!item) {
    throw new Error(`The sample has no record with the name "${name}"`);
  }
  return item;
}

/** A child record's id extends its property's, and the server allows 64 characters. */
const MAX_SLUG_LENGTH = 36;

/** Derives an id or a URL path segment from a name. */
export function createSlug(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 -]/g, '')
    .replace(/ +/g, '-')
    .slice(0, MAX_SLUG_LENGTH);
}
