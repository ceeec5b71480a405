import { Chip, Group } from '@mantine/core';
import { useId, type ReactNode } from 'react';

import { FieldGroup } from './FieldGroup';

interface Props<Value extends string> {
  label: string;
  description?: string;
  error?: ReactNode;
  options: {
    value: Value;
    label: string;
    icon?: ReactNode;
    isDisabled?: boolean;
  }[];
  value?: Value | null;
  onChange: (value: Value) => void;
}

/** A radio group that takes one tap. */
export function ChoiceChips<Value extends string>({
  label,
  description,
  error,
  options,
  value,
  onChange,
}: Props<Value>) {
  const name = useId();
  return (
    <FieldGroup label={label} description={description} error={error}>
      <Group gap="xs">
        {options.map(option => (
          <Chip
            key={option.value}
            type="radio"
            name={name}
            checked={option.value === value}
            disabled={option.isDisabled}
            onChange={() => onChange(option.value)}
          >
            <Group component="span" gap={6} wrap="nowrap">
              {option.icon}
              {option.label}
            </Group>
          </Chip>
        ))}
      </Group>
    </FieldGroup>
  );
}
