import { useState } from 'react';
import { useUpcomingEvents } from '../../hooks/useEvents';
import { CardList } from '../common/Card';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { EventRow } from '../events/EventRow';

const INITIAL_EVENT_COUNT = 4;

export function PropertyEvents({ propertyId }: { propertyId: string }) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const listings = useUpcomingEvents(propertyId);
  if (listings.length === 0) {
    return null;
  }
  const shownListings = isShowingAll
    ? listings
    : listings.slice(0, INITIAL_EVENT_COUNT);
  const showAllButton = shownListings.length < listings.length && (
    <TextButton
      label={`All ${listings.length}`}
      accessibilityLabel={`All ${listings.length} events`}
      onPress={() => setIsShowingAll(true)}
    />
  );
  return (
    <Section title="Upcoming events" action={showAllButton}>
      <CardList>
        {shownListings.map(listing => (
          <EventRow key={listing.event.id} listing={listing} />
        ))}
      </CardList>
    </Section>
  );
}
