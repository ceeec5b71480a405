import type { PropertyEvent } from '../../../src/domain/content';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { formatInstant } from '../time/zonedTime';

export function EventStart({ event }: { event: PropertyEvent }) {
  const getTimeZone = useTimeZoneLookup();
  return (
    <time dateTime={event.start}>
      {formatInstant(event.start, getTimeZone(event.propertyId))}
    </time>
  );
}
