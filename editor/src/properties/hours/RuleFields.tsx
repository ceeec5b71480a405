import { Chip, Group, SimpleGrid, Switch, TextInput } from '@mantine/core';

import type { HoursRule } from '../../../../src/domain/content';
import { FieldGroup } from '../../forms/FieldGroup';
import { ItemCard } from '../../forms/ListControls';
import type { PropertySectionProps } from '../propertyValues';
import { MonthDayField } from './MonthDayField';
import { formatDayOfWeek, WEEKDAYS } from './ruleText';
import { TimeRangeFields } from './TimeRangeFields';

const DEFAULT_SEASON = { seasonStart: '05-01', seasonEnd: '10-31' };
const NO_SEASON = { seasonStart: null, seasonEnd: null };

interface Props extends PropertySectionProps {
  rule: HoursRule;
  index: number;
}

export function RuleFields({ form, rule, index }: Props) {
  const path = `hours.${index}` as const;
  return (
    <ItemCard
      label={`Rule ${index + 1}`}
      onRemove={() => form.removeListItem('hours', index)}
    >
      <FieldGroup label="Days" error={form.errors[`${path}.daysOfWeek`]}>
        <Chip.Group
          multiple
          value={rule.daysOfWeek.map(String)}
          onChange={days =>
            form.setFieldValue(`${path}.daysOfWeek`, days.map(Number).sort())
          }
        >
          <Group gap={6}>
            {WEEKDAYS.map(day => (
              <Chip key={day} value={String(day)}>
                {formatDayOfWeek(day)}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </FieldGroup>
      <TimeRangeFields form={form} path={path} />
      <Switch
        label="Only part of the year"
        py="xs"
        checked={rule.seasonStart !== null}
        onChange={({ currentTarget }) =>
          form.replaceListItem('hours', index, {
            ...rule,
            ...(currentTarget.checked ? DEFAULT_SEASON : NO_SEASON),
          })
        }
      />
      {rule.seasonStart !== null && (
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <MonthDayField
            label="Season starts"
            {...form.getInputProps(`${path}.seasonStart`)}
          />
          <MonthDayField
            label="Season ends"
            {...form.getInputProps(`${path}.seasonEnd`)}
          />
        </SimpleGrid>
      )}
      <TextInput
        label="Note while closed"
        placeholder="Such as “Grounds stay open”"
        {...form.getInputProps(`${path}.closedNote`)}
        value={rule.closedNote ?? ''}
      />
    </ItemCard>
  );
}
