export function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getChangedFields<Values extends object>(
  base: Values,
  changed: Values,
): (keyof Values & string)[] {
  const fields = Object.keys(base) as (keyof Values & string)[];
  return fields.filter(field => !isEqual(base[field], changed[field]));
}

/** Returns `theirs`, except for the fields in which `mine` differs from `base`. */
export function mergeValues<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): Values {
  const myChanges = getChangedFields(base, mine).map(field => [
    field,
    mine[field],
  ]);
  return { ...theirs, ...Object.fromEntries(myChanges) };
}
