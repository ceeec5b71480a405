import { SimpleGrid, Switch, TextInput } from '@mantine/core';

import type { HoursException } from '../../../../src/domain/content';
import { ItemCard } from '../../forms/ListControls';
import type { PropertySectionProps } from '../propertyValues';
import { TimeRangeFields } from './TimeRangeFields';

const CLOSED_TIMES = { open: null, close: null };
const DEFAULT_TIMES = { open: '09:00', close: '13:00' };

interface Props extends PropertySectionProps {
  exception: HoursException;
  index: number;
}

export function ExceptionFields({ form, exception, index }: Props) {
  const path = `hoursExceptions.${index}` as const;
  const isClosed = exception.open === null;

  function changeStartDate(startDate: string) {
    form.setFieldValue(`${path}.startDate`, startDate);
    // A one-day exception stays one day.
    if (exception.endDate === exception.startDate) {
      form.setFieldValue(`${path}.endDate`, startDate);
    }
  }

  return (
    <ItemCard
      label={`Exception ${index + 1}`}
      onRemove={() => form.removeListItem('hoursExceptions', index)}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          type="date"
          label="First day"
          {...form.getInputProps(`${path}.startDate`)}
          onChange={event => changeStartDate(event.currentTarget.value)}
        />
        <TextInput
          type="date"
          label="Last day"
          {...form.getInputProps(`${path}.endDate`)}
        />
      </SimpleGrid>
      <Switch
        label="Closed all day"
        py="xs"
        checked={isClosed}
        onChange={() =>
          form.replaceListItem('hoursExceptions', index, {
            ...exception,
            ...(isClosed ? DEFAULT_TIMES : CLOSED_TIMES),
          })
        }
      />
      {!isClosed && <TimeRangeFields form={form} path={path} />}
      <TextInput
        label="Note"
        placeholder="Such as “Thanksgiving”"
        {...form.getInputProps(`${path}.note`)}
      />
    </ItemCard>
  );
}
