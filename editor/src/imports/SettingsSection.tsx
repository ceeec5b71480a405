import { NativeSelect, TextInput } from '@mantine/core';
import type { KeyboardEvent } from 'react';

import { useAllRecords } from '../api/useAllRecords';
import { Section } from '../components/Section';
import { PropertySelect } from '../forms/PropertySelect';
import { belongsToProperty } from './kinds';
import type { ImportReport, OptionsProps } from './useImportJob';

const DATE_ORDERS = [
  { value: 'month-first', label: 'Month first: 03/04 is March 4' },
  { value: 'day-first', label: 'Day first: 03/04 is April 3' },
] as const;

function needsOption(report: ImportReport, option: string): boolean {
  return (
    report.problemOption === option ||
    report.rejections.some(rejection => rejection.option === option)
  );
}

/** Text fields apply on blur, and so on Enter. */
export function blurOnEnter(event: KeyboardEvent<HTMLInputElement>) {
  if (event.key === 'Enter') {
    event.currentTarget.blur();
  }
}

function RegionField({ report, options, onChange }: OptionsProps) {
  const regions = useAllRecords('regions').data ?? [];
  return (
    <NativeSelect
      label="Region"
      data={[
        { value: '', label: 'From the file, or the nearest' },
        ...regions.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={options.region ?? ''}
      error={
        needsOption(report, 'region') &&
        'Choose the region of these properties.'
      }
      onChange={event => onChange({ region: event.target.value || null })}
    />
  );
}

export function SettingsSection({ report, options, onChange }: OptionsProps) {
  const { kind } = options;
  const hasLayers = report.layers.length > 1;
  if (kind === 'regions' && !hasLayers) {
    return null;
  }
  return (
    <Section title="Settings">
      {hasLayers && (
        <NativeSelect
          label="Sheet or layer"
          data={[{ value: '', label: 'Automatic' }, ...new Set(report.layers)]}
          value={options.layer ?? ''}
          onChange={event =>
            onChange({
              layer: event.target.value || null,
              columns: {},
              amenityColumns: null,
            })
          }
        />
      )}
      {kind === 'properties' && (
        <RegionField report={report} options={options} onChange={onChange} />
      )}
      {belongsToProperty(kind) && (
        <PropertySelect
          clearable
          placeholder={
            kind === 'events'
              ? 'From the file'
              : 'From the file, or the nearest'
          }
          value={options.property ?? null}
          error={
            needsOption(report, 'property') &&
            'Choose the property of these rows.'
          }
          onChange={property => onChange({ property })}
        />
      )}
      {kind === 'events' && (
        <NativeSelect
          label="Date order"
          data={[{ value: '', label: 'From the file' }, ...DATE_ORDERS]}
          value={options.dateOrder ?? ''}
          error={
            needsOption(report, 'date_order') && 'Choose how to read the dates.'
          }
          onChange={event =>
            onChange({
              dateOrder: DATE_ORDERS.find(
                ({ value }) => value === event.target.value,
              )?.value,
            })
          }
        />
      )}
      {kind !== 'events' && kind !== 'regions' && (
        <TextInput
          label="Coordinate system"
          placeholder="From the file"
          maxLength={200}
          defaultValue={options.crs ?? ''}
          error={
            needsOption(report, 'crs') && 'Enter its code, such as EPSG:26918.'
          }
          onKeyDown={blurOnEnter}
          onBlur={event => {
            const crs = event.target.value.trim() || null;
            if (crs !== (options.crs ?? null)) {
              onChange({ crs });
            }
          }}
        />
      )}
    </Section>
  );
}
