import { Group, NativeSelect, NumberInput, TextInput } from '@mantine/core';

import type { Fee } from '../../../src/domain/content';
import { Section } from '../components/Section';
import { AddItemButton, ItemCard, ListError } from '../forms/ListControls';
import { createOptions } from '../forms/values';
import type { FeeValue, PropertySectionProps } from './propertyValues';

const UNIT_OPTIONS = createOptions<Fee['unit']>({
  per_vehicle: 'Vehicle',
  per_person: 'Person',
  per_night: 'Night',
  per_round: 'Round',
  per_launch: 'Launch',
});

const NEW_FEE: FeeValue = { label: '', amountCents: '', unit: 'per_vehicle' };

export function FeesSection({ form }: PropertySectionProps) {
  return (
    <Section
      title="Fees"
      description="An amount of 0 reads “Free”. With no fees, visitors see “Fees not posted”."
    >
      {form.values.fees.map((_, index) => (
        <ItemCard
          key={index}
          label={`Fee ${index + 1}`}
          onRemove={() => form.removeListItem('fees', index)}
        >
          <Group gap="sm" align="start">
            <TextInput
              label="What for"
              placeholder="Such as “Parking”"
              flex="3 1 14rem"
              {...form.getInputProps(`fees.${index}.label`)}
            />
            <NumberInput
              label="Amount"
              leftSection="$"
              hideControls
              allowNegative={false}
              decimalScale={2}
              fixedDecimalScale
              thousandSeparator=","
              flex="1 1 7rem"
              {...form.getInputProps(`fees.${index}.amountCents`)}
            />
            <NativeSelect
              label="Per"
              data={UNIT_OPTIONS}
              flex="1 1 7rem"
              {...form.getInputProps(`fees.${index}.unit`)}
            />
          </Group>
        </ItemCard>
      ))}
      <ListError error={form.errors.fees} />
      <AddItemButton onClick={() => form.insertListItem('fees', NEW_FEE)}>
        Add fee
      </AddItemButton>
    </Section>
  );
}
