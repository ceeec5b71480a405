import {
  Accordion,
  Badge,
  Group,
  Select,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';

import { formatCount } from '../../../src/domain/labels';
import type { Schemas } from '../api/client';
import { Section } from '../components/Section';
import classes from './imports.module.css';
import { blurOnEnter } from './SettingsSection';
import type { OptionsProps } from './useImportJob';

type ValueMapping = Schemas['ValueMapping'];

const MIN_SEARCHABLE_CHOICES = 15;
const MAX_LISTED_CHOICES = 50;

interface ValueFieldProps {
  mapping: ValueMapping;
  value: Schemas['MappedValue'];
  /** Empty for the fallback. */
  target: string;
  onChange: (target: string) => void;
}

function ValueField({ mapping, value, target, onChange }: ValueFieldProps) {
  const inputProps = {
    label: value.source,
    description: formatCount(value.rowCount, 'row'),
    placeholder: mapping.fallbackLabel,
    classNames: {
      root: classes.valueRow,
      label: classes.valueLabel,
      description: classes.valueCount,
      wrapper: classes.valueInput,
    },
  };
  if (mapping.choices.length === 0) {
    return (
      <TextInput
        {...inputProps}
        maxLength={200}
        defaultValue={target}
        onKeyDown={blurOnEnter}
        onBlur={event =>
          event.target.value.trim() !== target &&
          onChange(event.target.value.trim())
        }
      />
    );
  }
  return (
    <Select
      {...inputProps}
      data={mapping.choices}
      value={target || null}
      searchable={mapping.choices.length >= MIN_SEARCHABLE_CHOICES}
      limit={MAX_LISTED_CHOICES}
      nothingFoundMessage="Nothing matches"
      comboboxProps={{ keepMounted: false }}
      onChange={choice => onChange(choice ?? '')}
    />
  );
}

export function ValueSection({ report, options, onChange }: OptionsProps) {
  if (report.valueMappings.length === 0) {
    return null;
  }

  function renderMapping(mapping: ValueMapping) {
    const chosen = new Map(Object.entries(options.values[mapping.field] ?? {}));
    const unknownCount = mapping.values.filter(
      ({ target }) => target === null,
    ).length;
    return (
      <Accordion.Item key={mapping.field} value={mapping.field}>
        <Accordion.Control px={0}>
          <Group justify="space-between" gap="xs" pr="xs">
            <Text fw={600}>{mapping.label}</Text>
            {unknownCount > 0 ? (
              <Badge color="warning">{unknownCount} to check</Badge>
            ) : (
              <Badge color="success">All matched</Badge>
            )}
          </Group>
        </Accordion.Control>
        <Accordion.Panel>
          <Stack gap="sm">
            {mapping.values.map(value => (
              <ValueField
                key={value.source}
                mapping={mapping}
                value={value}
                target={chosen.get(value.source) ?? value.target ?? ''}
                onChange={target => {
                  const targets = Object.fromEntries([
                    ...chosen,
                    [value.source, target],
                  ]);
                  onChange({
                    values: { ...options.values, [mapping.field]: targets },
                  });
                }}
              />
            ))}
          </Stack>
        </Accordion.Panel>
      </Accordion.Item>
    );
  }

  return (
    <Section
      title="Values"
      description="Check what the words and codes in your file mean."
    >
      <Accordion
        multiple
        classNames={{ content: classes.valueList, item: classes.valueGroup }}
      >
        {report.valueMappings.map(renderMapping)}
      </Accordion>
    </Section>
  );
}
