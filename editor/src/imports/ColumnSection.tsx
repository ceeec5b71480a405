import { Button, MultiSelect, NativeSelect, Text } from '@mantine/core';
import { useState } from 'react';

import { formatCount } from '../../../src/domain/labels';
import type { Schemas } from '../api/client';
import { Section } from '../components/Section';
import classes from './imports.module.css';
import type { OptionsProps } from './useImportJob';

const POSITION_FIELDS = ['lat', 'lng', 'geometry'];

export function ColumnSection({ report, options, onChange }: OptionsProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (report.columns.length === 0) {
    return null;
  }

  function isProminent({ field, header, isRequired }: Schemas['FieldMapping']) {
    const mayBeMissing =
      report.problemOption === 'columns' && POSITION_FIELDS.includes(field);
    return (
      header !== null ||
      isRequired ||
      field === 'name' ||
      field in options.columns ||
      mayBeMissing
    );
  }

  const fields = showsAll ? report.fields : report.fields.filter(isProminent);
  const hiddenCount = report.fields.length - fields.length;
  const headers = report.columns.map(column => column.header);
  const yesNoHeaders = report.columns
    .filter(column => column.isYesNo)
    .map(column => column.header);
  const usedHeaders = [
    ...report.fields.map(field => field.header),
    ...report.amenityColumns,
  ];
  const unusedHeaders = headers.filter(header => !usedHeaders.includes(header));

  return (
    <Section title="Columns" description="Check which column fills each field.">
      {fields.map(({ field, label, header, isRequired }) => {
        const value = options.columns[field] ?? header ?? '';
        const examples = report.columns.find(
          column => column.header === value,
        )?.examples;
        return (
          <NativeSelect
            key={field}
            label={label}
            data={[{ value: '', label: 'Not in this file' }, ...headers]}
            value={value}
            description={
              examples && (examples.join(' · ') || 'Every cell is empty')
            }
            error={isRequired && !value && 'Choose a column.'}
            classNames={{
              root: classes.mappingRow,
              description: classes.examples,
            }}
            onChange={event =>
              onChange({
                columns: { ...options.columns, [field]: event.target.value },
              })
            }
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button variant="subtle" onClick={() => setShowsAll(true)}>
          Show {formatCount(hiddenCount, 'more field')}
        </Button>
      )}
      {options.kind === 'properties' && yesNoHeaders.length > 0 && (
        <MultiSelect
          label="Yes/no columns that are amenities"
          data={yesNoHeaders}
          value={options.amenityColumns ?? report.amenityColumns}
          onChange={amenityColumns => onChange({ amenityColumns })}
        />
      )}
      {unusedHeaders.length > 0 && (
        <Text size="xs" c="dimmed">
          Not imported: {unusedHeaders.join(', ')}
        </Text>
      )}
    </Section>
  );
}
