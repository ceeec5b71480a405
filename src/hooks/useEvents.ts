import { useMemo } from 'react';
import { hasEventEnded, listEvents, type EventListing } from '../domain/events';
import { useCollection } from './useCatalog';
import { useNow } from './useDevice';

/** Returns the events that have not ended, of one property or of all. */
export function useUpcomingEvents(propertyId?: string): EventListing[] {
  const events = useCollection('events');
  const properties = useCollection('properties');
  const now = useNow();
  const listings = useMemo(
    () =>
      listEvents(
        propertyId
          ? events.filter(event => event.propertyId === propertyId)
          : events,
        properties,
      ),
    [events, properties, propertyId],
  );
  return useMemo(
    () => listings.filter(({ event }) => !hasEventEnded(event, now)),
    [listings, now],
  );
}
