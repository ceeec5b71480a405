import {
  Anchor,
  NativeSelect,
  SimpleGrid,
  Textarea,
  TextInput,
} from '@mantine/core';
import { Link } from 'react-router';

import { PROPERTY_TYPE_LABELS } from '../../../src/domain/labels';
import { useAllRecords } from '../api/useAllRecords';
import { Section } from '../components/Section';
import { ImageField } from '../forms/ImageField';
import { SearchSelect } from '../forms/SearchSelect';
import { createNameOptions, createOptions } from '../forms/values';
import type { PropertySectionProps } from './propertyValues';

export function BasicsSection({ form }: PropertySectionProps) {
  const regionsQuery = useAllRecords('regions');
  const addRegionLink = regionsQuery.data?.length === 0 && (
    <Anchor
      component={Link}
      to="/regions/new"
      target="_blank"
      inherit
      underline="always"
    >
      Add your first region in a new tab
    </Anchor>
  );
  return (
    <Section title="Basics">
      <TextInput label="Name" {...form.getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="Type"
          data={createOptions(PROPERTY_TYPE_LABELS)}
          {...form.getInputProps('type')}
        />
        <SearchSelect
          label="Region"
          placeholder="Choose a region"
          description={addRegionLink}
          data={createNameOptions(regionsQuery.data ?? [])}
          {...form.getInputProps('regionId')}
          error={form.errors.regionId ?? regionsQuery.error?.message}
        />
      </SimpleGrid>
      <Textarea
        label="Summary"
        autosize
        minRows={3}
        {...form.getInputProps('summary')}
      />
      <ImageField
        value={form.values.image}
        onChange={image => form.setFieldValue('image', image)}
        error={form.errors.heroImageId}
      />
      {form.values.image && (
        <TextInput
          label="Image description"
          description="Read aloud to visitors who can’t see the image."
          {...form.getInputProps('heroImageAlt')}
        />
      )}
    </Section>
  );
}
