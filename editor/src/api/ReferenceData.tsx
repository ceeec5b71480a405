import { createContext, use, type ReactNode } from 'react';

import { QueryContent } from '../components/QueryContent';
import { api, type Schemas } from './client';

export type PropertyOption = Schemas['PropertyOption'];

interface ReferenceData {
  config: Schemas['ConsoleConfig'];
  /** Every property, by name. */
  properties: PropertyOption[];
}

const ReferenceDataContext = createContext<ReferenceData | null>(null);

/** Loads what most screens need before it renders them. */
export function ReferenceDataProvider({ children }: { children: ReactNode }) {
  const configQuery = api.useQuery('get', '/admin/config');
  const propertiesQuery = api.useQuery('get', '/admin/properties/options');
  return (
    <QueryContent query={configQuery}>
      {config => (
        <QueryContent query={propertiesQuery}>
          {properties => (
            <ReferenceDataContext value={{ config, properties }}>
              {children}
            </ReferenceDataContext>
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}

export function useReferenceData(): ReferenceData {
  const data = use(ReferenceDataContext);
  if (!data) {
    throw new Error('useReferenceData requires a ReferenceDataProvider.');
  }
  return data;
}

/** Returns a lookup of the zone that the properties share, or else the operator's. */
export function useTimeZoneLookup(): (
  ...propertyIds: (string | null)[]
) => string {
  const { config, properties } = useReferenceData();
  return (...propertyIds) => {
    const [timeZone, otherTimeZone] = new Set(
      properties
        .filter(({ id }) => propertyIds.includes(id))
        .map(property => property.timeZone),
    );
    return timeZone && !otherTimeZone ? timeZone : config.timeZone;
  };
}
