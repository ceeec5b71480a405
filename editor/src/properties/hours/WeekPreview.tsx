import { Group, Stack, Text } from '@mantine/core';

import { getLocalDate } from '../../../../src/domain/calendar';
import { formatWeekdayDate } from '../../../../src/domain/dateText';
import { getOpenStatus } from '../../../../src/domain/hours';
import {
  formatDayHours,
  summarizeOpenStatus,
} from '../../../../src/domain/hoursText';
import {
  getWeekSchedule,
  type ScheduledProperty,
} from '../../../../src/domain/schedule';
import { Section } from '../../components/Section';
import { parsePosition } from '../../map/position';
import { formatTimeZone } from '../../time/zonedTime';
import type { PropertyValues } from '../propertyValues';

const STATE_COLORS = {
  open: 'success',
  closed: 'closure',
  not_posted: 'dimmed',
};

function hasBothTimes({
  open,
  close,
}: {
  open: string | null;
  close: string | null;
}): boolean {
  return open !== '' && close !== '';
}

/** Leaves out half-typed rules. Returns null if sun times are needed and have no position. */
function getScheduledProperty(
  values: PropertyValues,
): ScheduledProperty | null {
  const hours = values.hours.filter(hasBothTimes);
  const hoursExceptions = values.hoursExceptions.filter(
    exception => exception.startDate && hasBothTimes(exception),
  );
  const position = parsePosition(values.lat, values.lng);
  const usesSun = [...hours, ...hoursExceptions].some(({ open, close }) =>
    `${open} ${close}`.includes('sun'),
  );
  if (usesSun && !position) {
    return null;
  }
  return {
    lat: 0,
    lng: 0,
    ...position,
    timeZone: values.timeZone,
    hours,
    hoursExceptions,
  };
}

function Week({ property }: { property: ScheduledProperty }) {
  const now = new Date();
  const status = getOpenStatus({ id: '', ...property }, [], now);
  const { label, detail } = summarizeOpenStatus(status);
  return (
    <>
      <Text>
        <Text span fw={700} c={STATE_COLORS[status.state]}>
          {label}
        </Text>{' '}
        {detail}
      </Text>
      <Stack component="ul" gap="xs" m={0} p={0}>
        {getWeekSchedule(property, getLocalDate(now, property.timeZone)).map(
          (day, index) => (
            <Group
              component="li"
              key={day.date}
              justify="space-between"
              align="start"
              wrap="nowrap"
            >
              <Text size="sm" fw={index === 0 ? 700 : undefined} flex="none">
                {index === 0 ? 'Today' : formatWeekdayDate(day.date)}
              </Text>
              <Text
                size="sm"
                fw={index === 0 ? 700 : undefined}
                ta="end"
                miw={0}
              >
                {formatDayHours(day)}
                {day.exception?.note && (
                  <Text span display="block" size="xs" c="warning">
                    {day.exception.note}
                  </Text>
                )}
              </Text>
            </Group>
          ),
        )}
      </Stack>
    </>
  );
}

/** The coming week, computed by the same code as in the app. */
export function WeekPreview({ values }: { values: PropertyValues }) {
  const property = getScheduledProperty(values);
  return (
    <Section
      title="The coming week"
      description={`As the app shows it, in ${formatTimeZone(values.timeZone)}. A closure alert overrides it.`}
    >
      {property ? (
        <Week property={property} />
      ) : (
        <Text size="sm">Set the position to work out sunrise and sunset.</Text>
      )}
    </Section>
  );
}
