import { skipToken, useQuery } from '@tanstack/react-query';

import type { PropertyMap } from '../../../src/domain/content';
import { fetchClient } from './client';

async function loadPropertyMap(id: string): Promise<PropertyMap> {
  const { data } = await fetchClient.GET('/properties/{id}/map', {
    params: { path: { id } },
  });
  // openapi-fetch widens each [lng, lat] tuple to an array.
  return data as PropertyMap;
}

/** A property's trails and map features. Loads nothing while `id` is missing. */
export function usePropertyMap(id: string | null | undefined) {
  return useQuery({
    queryKey: ['propertyMap', id],
    queryFn: id ? () => loadPropertyMap(id) : skipToken,
  });
}
