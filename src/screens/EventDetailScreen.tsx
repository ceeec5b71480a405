import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Navigation from 'lucide-react-native/icons/navigation';
import { MissingRecord } from '../components/catalog/MissingRecord';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { AppText } from '../components/common/AppText';
import { Badge } from '../components/common/Badge';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { IconTile } from '../components/common/IconTile';
import { ListRow } from '../components/common/ListRow';
import { Section } from '../components/common/Section';
import { ShareButton } from '../components/common/ShareButton';
import { SpotlightBadge } from '../components/events/SpotlightBadge';
import { PropertyCard } from '../components/property/PropertyCard';
import { PropertyHeroScreen } from '../components/property/PropertyHeroScreen';
import { findById } from '../domain/collections';
import { hasEventEnded, listEvents } from '../domain/events';
import { formatEventTimes, formatFullEventDates } from '../domain/eventText';
import { joinDetails } from '../domain/labels';
import { useCollection } from '../hooks/useCatalog';
import { useNow, useToday } from '../hooks/useDevice';
import { useExternalLinks } from '../hooks/useExternalLinks';
import { buildEventUrl } from '../navigation/deepLinks';
import type { StackScreenProps } from '../navigation/routes';

export function EventDetailScreen({ route }: StackScreenProps<'EventDetail'>) {
  const { openDirections, openWebUrl } = useExternalLinks();
  const now = useNow();
  const today = useToday();
  const event = findById(useCollection('events'), route.params.eventId);
  const [listing] = listEvents(
    event ? [event] : [],
    useCollection('properties'),
  );
  if (!event || !listing) {
    return <MissingRecord noun="event" />;
  }
  const { property } = listing;
  const { title, description, registrationUrl } = event;
  const dates = formatFullEventDates(listing, today);
  const times = formatEventTimes(listing);
  const hasEnded = hasEventEnded(event, now);
  const canRegister = registrationUrl !== null && !hasEnded;
  const sharedLines = [
    title,
    joinDetails(dates, times),
    property.name,
    registrationUrl ?? buildEventUrl(event.id),
  ];

  return (
    <PropertyHeroScreen
      property={property}
      title={title}
      actions={<ShareButton lines={sharedLines} />}
    >
      {event.isSpotlight && <SpotlightBadge />}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <OfflineBanner />
      <Card>
        <ListRow
          title={dates}
          subtitle={times}
          leading={<IconTile icon={CalendarDays} />}
          badge={
            hasEnded && <Badge label="This event has ended" tone="warning" />
          }
        />
      </Card>
      {description ? <AppText selectable>{description}</AppText> : null}
      {canRegister && (
        <Button
          label="Register"
          icon={ExternalLink}
          onPress={() => openWebUrl(registrationUrl)}
        />
      )}
      <Button
        label="Directions"
        icon={Navigation}
        variant={canRegister ? 'tonal' : 'primary'}
        onPress={() => openDirections(property)}
      />
      <Section title="Where">
        <PropertyCard property={property} />
      </Section>
    </PropertyHeroScreen>
  );
}
