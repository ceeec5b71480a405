import { useNavigation } from '@react-navigation/native';
import { useUpcomingEvents } from '../../hooks/useEvents';
import { CardList } from '../common/Card';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { EventRow } from '../events/EventRow';

const MAX_SHOWN_COUNT = 3;

/** The next events, apart from the spotlight, which has its own card. */
export function ComingUp() {
  const navigation = useNavigation();
  const listings = useUpcomingEvents()
    .filter(({ event }) => !event.isSpotlight)
    .slice(0, MAX_SHOWN_COUNT);
  if (listings.length === 0) {
    return null;
  }
  return (
    <Section
      title="Coming up"
      action={
        <TextButton
          label="All events"
          onPress={() => navigation.navigate('Events')}
        />
      }
    >
      <CardList>
        {listings.map(listing => (
          <EventRow key={listing.event.id} listing={listing} showsProperty />
        ))}
      </CardList>
    </Section>
  );
}
