import { SimpleGrid, Textarea, TextInput } from '@mantine/core';

import { getLocalDate } from '../../../src/domain/calendar';
import { useReferenceData } from '../api/ReferenceData';
import { ImageCardPreview } from '../components/ImageCardPreview';
import { createImageValue, ImageField } from '../forms/ImageField';
import { PropertySelect } from '../forms/PropertySelect';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';

export function MustSeeForm({ record }: RecordProps<'must-sees'>) {
  const { config, properties } = useReferenceData();
  const editor = useRecordEditor({
    kind: 'must-sees',
    record,
    getValues: mustSee => ({
      title: mustSee?.title ?? '',
      propertyId: mustSee?.propertyId ?? null,
      blurb: mustSee?.blurb ?? '',
      image: createImageValue(mustSee?.imageId, mustSee?.imageUrl),
      activeFrom:
        mustSee?.activeFrom ?? getLocalDate(new Date(), config.timeZone),
      activeTo: mustSee?.activeTo ?? '',
    }),
    getBody: ({ image, propertyId, ...values }) => ({
      ...values,
      propertyId: propertyId ?? '',
      imageId: image?.id,
    }),
    successMessage: 'Must-see saved.',
  });
  const { form } = editor;
  const { title, image, propertyId } = form.values;
  const preview = (
    <ImageCardPreview
      imageUrl={image?.url}
      title={title || 'Your title'}
      subtitle={properties.find(({ id }) => id === propertyId)?.name}
    />
  );
  return (
    <RecordPage kind="must-sees" id={record?.id} title={record?.title}>
      <RecordForm editor={editor} aside={preview}>
        <TextInput label="Title" {...form.getInputProps('title')} />
        <PropertySelect {...form.getInputProps('propertyId')} />
        <Textarea
          label="Blurb"
          autosize
          minRows={2}
          {...form.getInputProps('blurb')}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="date"
            label="First day"
            {...form.getInputProps('activeFrom')}
          />
          <TextInput
            type="date"
            label="Last day"
            {...form.getInputProps('activeTo')}
          />
        </SimpleGrid>
        <ImageField
          value={image}
          onChange={value => form.setFieldValue('image', value)}
          error={form.errors.imageId}
        />
      </RecordForm>
    </RecordPage>
  );
}
