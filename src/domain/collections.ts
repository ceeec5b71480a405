/** Caches the result per argument, for as long as that object is referenced. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

const indexById = memoizeByIdentity(
  (records: readonly { id: string }[]) =>
    new Map(records.map(record => [record.id, record])),
);

/** Looks up in constant time, after indexing `records` on first use. */
export function findById<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item | undefined {
  return indexById(records).get(id) as Item | undefined;
}

/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns `items` without `item` if it is present, otherwise with it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Returns the matching items and then the others, each in their given order. */
export function moveToFront<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isMatch), ...items.filter(item => !isMatch(item))];
}
