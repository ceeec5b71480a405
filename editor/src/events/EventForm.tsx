import { SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';

import { api } from '../api/client';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { PropertySelect } from '../forms/PropertySelect';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { UrlInput } from '../forms/UrlInput';
import { useRecordEditor } from '../forms/useRecordEditor';
import {
  convertToInstant,
  convertToWallClock,
  formatTimeZone,
} from '../time/zonedTime';

export function EventForm({ record }: RecordProps<'events'>) {
  const getTimeZone = useTimeZoneLookup();
  const spotlight = api.useQuery('get', '/admin/overview').data?.spotlightEvent;
  const editor = useRecordEditor({
    kind: 'events',
    record,
    getValues: event => ({
      title: event?.title ?? '',
      propertyId: event?.propertyId ?? null,
      start: event
        ? convertToWallClock(event.start, getTimeZone(event.propertyId))
        : '',
      end: event
        ? convertToWallClock(event.end, getTimeZone(event.propertyId))
        : '',
      description: event?.description ?? '',
      registrationUrl: event?.registrationUrl ?? '',
      isSpotlight: event?.isSpotlight ?? false,
    }),
    getBody: (values, event) => ({
      ...values,
      propertyId: values.propertyId ?? '',
      start: convertToInstant(
        values.start,
        getTimeZone(values.propertyId),
        event?.start,
      ),
      end: convertToInstant(
        values.end,
        getTimeZone(values.propertyId),
        event?.end,
      ),
    }),
  });
  const { form } = editor;
  const timeZoneName = formatTimeZone(getTimeZone(form.values.propertyId));
  const replacement =
    spotlight && spotlight.id !== record?.id
      ? `, in place of “${spotlight.title}”`
      : '';
  return (
    <RecordPage kind="events" id={record?.id} title={record?.title}>
      <RecordForm editor={editor}>
        <TextInput label="Title" {...form.getInputProps('title')} />
        <PropertySelect {...form.getInputProps('propertyId')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="datetime-local"
            label="Starts"
            description={timeZoneName}
            {...form.getInputProps('start')}
          />
          <TextInput
            type="datetime-local"
            label="Ends"
            description={timeZoneName}
            {...form.getInputProps('end')}
          />
        </SimpleGrid>
        <Textarea
          label="Description"
          autosize
          minRows={3}
          {...form.getInputProps('description')}
        />
        <UrlInput
          label="Registration link"
          description="Optional."
          {...form.getInputProps('registrationUrl')}
        />
        <Switch
          label="Spotlight event"
          description={`Shown at the top of the app’s Home screen${replacement}.`}
          {...form.getInputProps('isSpotlight', { type: 'checkbox' })}
        />
      </RecordForm>
    </RecordPage>
  );
}
