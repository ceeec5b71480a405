import { Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

import { FieldGroup } from '../../forms/FieldGroup';
import type { PropertySectionProps } from '../propertyValues';

const CLOCK_OPTION = { value: 'clock', label: 'At' };
const SUN_OPTIONS = [
  { value: 'sunrise', label: 'Sunrise' },
  { value: 'sunset', label: 'Sunset' },
];
const MIDNIGHT_OPTION = { value: '24:00', label: 'Midnight' };

interface Props {
  boundary: 'open' | 'close';
  /** `HH:mm`, `sunrise`, `sunset` or `24:00`; '' while incomplete. */
  value?: string;
  onChange: (value: string) => void;
  error?: ReactNode;
}

function TimeField({ boundary, value = '', onChange, error }: Props) {
  const isOpening = boundary === 'open';
  const namedOptions = isOpening
    ? SUN_OPTIONS
    : [...SUN_OPTIONS, MIDNIGHT_OPTION];
  const isClockTime = !namedOptions.some(option => option.value === value);
  const label = isOpening ? 'Opens' : 'Closes';

  function changeKind(kind: string) {
    const defaultTime = isOpening ? '08:00' : '17:00';
    onChange(kind === CLOCK_OPTION.value ? defaultTime : kind);
  }

  return (
    <FieldGroup label={label} error={error}>
      <Group gap="xs" wrap="nowrap">
        <NativeSelect
          aria-label={label}
          data={[CLOCK_OPTION, ...namedOptions]}
          value={isClockTime ? CLOCK_OPTION.value : value}
          onChange={event => changeKind(event.currentTarget.value)}
          flex={2}
        />
        {isClockTime && (
          <TextInput
            type="time"
            aria-label={isOpening ? 'Opening time' : 'Closing time'}
            value={value}
            onChange={event => onChange(event.currentTarget.value)}
            error={Boolean(error)}
            flex={3}
          />
        )}
      </Group>
    </FieldGroup>
  );
}

export function TimeRangeFields({
  form,
  path,
}: PropertySectionProps & { path: string }) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
      <TimeField boundary="open" {...form.getInputProps(`${path}.open`)} />
      <TimeField boundary="close" {...form.getInputProps(`${path}.close`)} />
    </SimpleGrid>
  );
}
