import type { ComboboxParsedItem, OptionsFilter } from '@mantine/core';

import { normalizeSearchText } from '../../../src/domain/search';

/** A `NumberInput` holds a string while it is blank or partly typed. */
export type NumberValue = number | string;

/** A blank is NaN, not 0. JSON sends NaN as null, which the server reports as required. */
export function parseNumber(value: NumberValue): number {
  return value === '' ? NaN : Number(value);
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
) {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}

export function createNameOptions(records: { id: string; name: string }[]) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Matches as the app's search does, ignoring case, accents and apostrophes. */
export const filterOptions: OptionsFilter = ({ options, search }) => {
  const words = normalizeSearchText(search).split(' ');
  const isMatch = ({ label }: { label: string }) =>
    words.every(word => normalizeSearchText(label).includes(word));
  return options.flatMap((option): ComboboxParsedItem[] => {
    if ('group' in option) {
      return [{ ...option, items: option.items.filter(isMatch) }];
    }
    return isMatch(option) ? [option] : [];
  });
};
