import { Anchor, Chip, Group, Text } from '@mantine/core';
import { Link } from 'react-router';

import { AMENITY_ICONS } from '../amenities/amenityIcons';
import { useAllRecords } from '../api/useAllRecords';
import { QueryContent } from '../components/QueryContent';
import { Section } from '../components/Section';
import { ListError } from '../forms/ListControls';
import type { PropertySectionProps } from './propertyValues';

export function AmenitiesSection({ form }: PropertySectionProps) {
  const query = useAllRecords('amenities');

  /** Drops the ids of amenities that were deleted meanwhile, which have no chip. */
  function changeAmenities(ids: string[]) {
    form.setFieldValue(
      'amenityIds',
      ids.filter(id => query.data?.some(amenity => amenity.id === id)),
    );
  }

  return (
    <Section title="Amenities">
      <QueryContent query={query}>
        {amenities => (
          <Chip.Group
            multiple
            value={form.values.amenityIds}
            onChange={changeAmenities}
          >
            <Group gap="xs">
              {amenities.map(({ id, name, icon }) => {
                const { Icon } = AMENITY_ICONS[icon];
                return (
                  <Chip key={id} value={id}>
                    <Group component="span" gap={6} wrap="nowrap">
                      <Icon size={18} />
                      {name}
                    </Group>
                  </Chip>
                );
              })}
            </Group>
          </Chip.Group>
        )}
      </QueryContent>
      <ListError error={form.errors.amenityIds} />
      <Text size="sm" c="dimmed">
        Missing one?{' '}
        <Anchor
          component={Link}
          to="/amenities/new"
          target="_blank"
          inherit
          underline="always"
        >
          Add an amenity in a new tab
        </Anchor>
        .
      </Text>
    </Section>
  );
}
