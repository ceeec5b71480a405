import { TextInput } from '@mantine/core';

import { ChoiceChips } from '../forms/ChoiceChips';
import { RecordForm } from '../forms/RecordForm';
import type { RecordProps } from '../forms/RecordLoader';
import { RecordPage } from '../forms/RecordPage';
import { useRecordEditor } from '../forms/useRecordEditor';
import { AMENITY_ICONS } from './amenityIcons';

const ICON_OPTIONS = Object.entries(AMENITY_ICONS).map(
  ([value, { label, Icon }]) => ({
    value,
    label,
    icon: <Icon size={18} />,
  }),
);

export function AmenityForm({ record }: RecordProps<'amenities'>) {
  const editor = useRecordEditor({
    kind: 'amenities',
    record,
    getValues: amenity => ({
      name: amenity?.name ?? '',
      icon: amenity?.icon ?? 'other',
    }),
    getBody: values => values,
    successMessage: 'Amenity saved.',
  });
  const { form } = editor;
  return (
    <RecordPage kind="amenities" id={record?.id} title={record?.name}>
      <RecordForm editor={editor}>
        <TextInput label="Name" {...form.getInputProps('name')} />
        <ChoiceChips
          label="Icon"
          options={ICON_OPTIONS}
          {...form.getInputProps('icon')}
        />
      </RecordForm>
    </RecordPage>
  );
}
