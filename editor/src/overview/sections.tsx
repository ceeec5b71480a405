import { Button, SimpleGrid, Text } from '@mantine/core';
import { Sparkles, Star, Trees } from 'lucide-react';
import { Link } from 'react-router';

import { formatMonthDay } from '../../../src/domain/dateText';
import { formatCount, joinDetails } from '../../../src/domain/labels';
import { AlertLink } from '../alerts/AlertLink';
import { EndAlertButton } from '../alerts/EndAlertButton';
import type { Schemas } from '../api/client';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { Section } from '../components/Section';
import { Thumbnail } from '../components/Thumbnail';
import { RecordLink } from '../lists/RecordLink';
import { MISSING_LABELS } from '../properties/MissingBadges';
import { formatInstant } from '../time/zonedTime';
import { OverviewRow, SectionLink } from './OverviewRow';

interface Props {
  overview: Schemas['Overview'];
}

const MAX_ROWS = 6;

export function ActiveAlertsSection({ overview: { activeAlerts } }: Props) {
  const { items, total } = activeAlerts;
  return (
    <Section
      title="Active alerts"
      description={
        total === 0 ? 'None. Visitors see no closures or warnings.' : undefined
      }
      action={
        total > 0 && (
          <SectionLink to="/alerts?status=active">See all {total}</SectionLink>
        )
      }
    >
      {items.map(alert => (
        <OverviewRow key={alert.id} link={<AlertLink alert={alert} />}>
          <EndAlertButton alert={alert} />
        </OverviewRow>
      ))}
    </Section>
  );
}

export function SpotlightSection({
  overview: { spotlightEvent: event },
}: Props) {
  const getTimeZone = useTimeZoneLookup();
  return (
    <Section
      title="Spotlight"
      description={
        event
          ? undefined
          : 'No event is in the spotlight, so the app hides that card.'
      }
      action={<SectionLink to="/events">Choose an event</SectionLink>}
    >
      {event && (
        <OverviewRow
          link={
            <RecordLink
              to={`/events/${event.id}`}
              title={event.title}
              subtitle={joinDetails(
                event.propertyName,
                formatInstant(event.start, getTimeZone(event.propertyId)),
              )}
              leading={<Thumbnail icon={Star} color="warning" />}
            />
          }
        />
      )}
    </Section>
  );
}

export function MustSeesSection({
  overview: { activeMustSeeCount, expiringMustSees },
}: Props) {
  return (
    <Section
      title="Must-sees running out"
      description={`${formatCount(activeMustSeeCount, 'must-see')} showing; ${expiringMustSees.total || 'none'} will end within two weeks.`}
      action={<SectionLink to="/must-sees">See all</SectionLink>}
    >
      {expiringMustSees.items
        .slice(0, MAX_ROWS)
        .map(({ id, title, propertyName, activeTo, thumbnailUrl }) => (
          <OverviewRow
            key={id}
            link={
              <RecordLink
                to={`/must-sees/${id}`}
                title={title}
                subtitle={joinDetails(
                  `Last day ${formatMonthDay(activeTo)}`,
                  propertyName,
                )}
                leading={<Thumbnail icon={Sparkles} url={thumbnailUrl} />}
              />
            }
          />
        ))}
    </Section>
  );
}

export function IncompletePropertiesSection({ overview }: Props) {
  const {
    propertyCount,
    incompleteProperties: { items, total },
  } = overview;
  const counts = [
    ['hours', overview.missingHoursCount],
    ['fees', overview.missingFeesCount],
    ['image', overview.missingImageCount],
  ] as const;
  if (total === 0) {
    return (
      <Section
        title="Properties to finish"
        description="Every property has hours, fees and an image."
      />
    );
  }
  return (
    <Section
      title="Properties to finish"
      description={`${total} of ${propertyCount} lack hours, fees or an image.`}
    >
      <SimpleGrid cols={3} spacing="xs">
        {counts.map(([detail, count]) => (
          <Button
            key={detail}
            component={Link}
            to={`/properties?missing=${detail}`}
            variant="light"
            color={count > 0 ? 'warning' : 'textMuted'}
            radius="md"
            h={72}
            px={0}
          >
            <span>
              <Text span display="block" size="xl" fw={700} lh={1.3}>
                {count}
              </Text>
              <Text span size="sm" ff="text">
                {MISSING_LABELS[detail]}
              </Text>
            </span>
          </Button>
        ))}
      </SimpleGrid>
      {items.slice(0, MAX_ROWS).map(({ id, name, missing }) => (
        <OverviewRow
          key={id}
          link={
            <RecordLink
              to={`/properties/${id}`}
              title={name}
              subtitle={joinDetails(
                ...missing.map(detail => MISSING_LABELS[detail]),
              )}
              leading={<Thumbnail icon={Trees} />}
            />
          }
        />
      ))}
    </Section>
  );
}
