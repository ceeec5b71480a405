import { Box, TextInput } from '@mantine/core';

import { useReferenceData } from '../api/ReferenceData';
import { Section } from '../components/Section';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { UrlInput } from '../forms/UrlInput';
import { useRecordEditor } from '../forms/useRecordEditor';
import { AmenitiesSection } from './AmenitiesSection';
import { BasicsSection } from './BasicsSection';
import { FeesSection } from './FeesSection';
import { HoursSections } from './hours/HoursSections';
import { WeekPreview } from './hours/WeekPreview';
import { LocationSection } from './LocationSection';
import { PropertyFrame } from './PropertyFrame';
import { getPropertyBody, getPropertyValues } from './propertyValues';
import { TipsSection } from './TipsSection';

export function PropertyForm({ record }: RecordProps<'properties'>) {
  const { timeZone } = useReferenceData().config;
  const editor = useRecordEditor({
    kind: 'properties',
    record,
    getValues: property => getPropertyValues(property, timeZone),
    getBody: getPropertyBody,
    getNextPath: ({ id }) => `/properties/${id}`,
  });
  const { form } = editor;
  // With no room beside the form, the preview follows the hours.
  const preview = <WeekPreview values={form.values} />;
  return (
    <PropertyFrame property={editor.record}>
      <RecordForm
        editor={editor}
        hasSections
        aside={<Box visibleFrom="lg">{preview}</Box>}
      >
        <BasicsSection form={form} />
        <LocationSection form={form} property={editor.record} />
        <HoursSections form={form} />
        <Box hiddenFrom="lg">{preview}</Box>
        <FeesSection form={form} />
        <TipsSection form={form} />
        <AmenitiesSection form={form} />
        <Section title="Contact and booking" description="All optional.">
          <TextInput
            label="Phone"
            type="tel"
            {...form.getInputProps('phone')}
          />
          <UrlInput label="Website" {...form.getInputProps('websiteUrl')} />
          <UrlInput
            label="Reservation link"
            description="Adds a “Reserve camping” button in the app."
            {...form.getInputProps('reservationUrl')}
          />
        </Section>
      </RecordForm>
    </PropertyFrame>
  );
}
