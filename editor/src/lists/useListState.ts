import { useSearchParams } from 'react-router';

export type SortDirection = 'asc' | 'desc';

export interface ListOrder<Sort extends string = string> {
  sort: Sort;
  direction: SortDirection;
}

/** Search, filters, order and page live in the URL, so Back and reload keep them. */
export function useListState(defaultOrder: ListOrder, sortKeys: string[]) {
  const [params, setParams] = useSearchParams();
  const sort = params.get('sort') ?? '';
  const order: ListOrder = sortKeys.includes(sort)
    ? { sort, direction: params.get('direction') === 'desc' ? 'desc' : 'asc' }
    : defaultOrder;

  /** An empty value removes its parameter. Any change returns to the first page. */
  function updateParams(changes: Record<string, string>) {
    const entries = Object.entries({
      ...Object.fromEntries(params),
      page: '',
      ...changes,
    });
    setParams(
      entries.filter(([, value]) => value),
      { replace: true, preventScrollReset: !changes.page },
    );
  }

  return {
    params,
    order,
    search: params.get('search') ?? '',
    page: Math.max(1, Math.trunc(Number(params.get('page'))) || 1),
    updateParams,
    clearParams: () => setParams({}, { replace: true }),
  };
}
