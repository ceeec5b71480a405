import { useQuery } from '@tanstack/react-query';

import { listRecords, type ListItem } from './records';

const MAX_PAGE_SIZE = 200;

async function listAllRecords<Kind extends 'regions' | 'amenities'>(
  kind: Kind,
) {
  const records: ListItem<Kind>[] = [];
  for (let page = 1; ; page += 1) {
    const { items } = await listRecords(kind, {
      page,
      pageSize: MAX_PAGE_SIZE,
    });
    records.push(...items);
    if (items.length < MAX_PAGE_SIZE) {
      return records;
    }
  }
}

/** Every region or amenity, by name, for a picker. */
export function useAllRecords<Kind extends 'regions' | 'amenities'>(
  kind: Kind,
) {
  return useQuery({
    queryKey: ['all', kind],
    queryFn: () => listAllRecords(kind),
  });
}
