import { Button, Group } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useRef, useState } from 'react';

import { usePropertyMap } from '../api/usePropertyMap';
import { ChoiceChips } from '../forms/ChoiceChips';
import { SearchSelect } from '../forms/SearchSelect';
import { createNameOptions } from '../forms/values';
import type { AlertTarget, AlertValues } from './alertValues';

const PICKERS = {
  trail: { field: 'trailId', collection: 'trails', label: 'Trail' },
  feature: {
    field: 'mapFeatureId',
    collection: 'mapFeatures',
    label: 'Feature',
  },
} as const;

interface Props {
  form: UseFormReturnType<AlertValues>;
  /** Called with a title that fits the choice, or '' if none does. */
  onTitleSuggested: (title: string) => void;
}

export function TargetFields({ form, onTitleSuggested }: Props) {
  const { propertyIds, severity, target } = form.values;
  const isClosure = severity === 'closure';
  const hasSeveralProperties = propertyIds.length > 1;
  const mapQuery = usePropertyMap(hasSeveralProperties ? null : propertyIds[0]);
  // Opening the list with the chip saves a tap.
  const [opensPicker, setOpensPicker] = useState(false);
  const pickerRef = useRef<HTMLInputElement>(null);
  const picker =
    target === 'trail' || target === 'feature' ? PICKERS[target] : null;

  function chooseTarget(newTarget: AlertTarget) {
    form.setValues({ target: newTarget, trailId: null, mapFeatureId: null });
    setOpensPicker(true);
    onTitleSuggested(newTarget === 'property' ? 'Closed to visitors' : '');
  }

  const options = [
    { value: 'property', label: 'Whole property' },
    { value: 'trail', label: 'A trail', isDisabled: propertyIds.length !== 1 },
    {
      value: 'feature',
      label: 'A feature',
      isDisabled: propertyIds.length !== 1,
    },
    { value: 'other', label: 'Something else' },
  ] as const;

  return (
    <>
      <ChoiceChips
        label={isClosure ? 'What is closed' : 'What it’s about'}
        description={
          hasSeveralProperties
            ? 'To pick a trail or a feature, choose just one property.'
            : undefined
        }
        options={[...options]}
        value={target}
        onChange={chooseTarget}
        error={form.errors.target}
      />
      {picker && (
        <SearchSelect
          key={picker.field}
          ref={pickerRef}
          // Closes the phone's keyboard, which would cover the submit button.
          onOptionSubmit={() => pickerRef.current?.blur()}
          label={picker.label}
          placeholder={
            picker.field === 'trailId'
              ? 'Search trails'
              : 'Beach, parking lot, boat launch…'
          }
          autoFocus={opensPicker}
          defaultDropdownOpened={opensPicker}
          data={createNameOptions(mapQuery.data?.[picker.collection] ?? [])}
          nothingFoundMessage={
            mapQuery.isFetching
              ? 'Loading…'
              : 'None found. Choose “Something else” instead.'
          }
          value={form.values[picker.field]}
          onChange={(id, option) => {
            form.setFieldValue(picker.field, id);
            onTitleSuggested(option ? `${option.label} closed` : '');
          }}
          error={form.errors[picker.field] ?? mapQuery.error?.message}
        />
      )}
      {picker && mapQuery.isError && (
        <Group>
          <Button variant="light" onClick={() => mapQuery.refetch()}>
            Load the list again
          </Button>
        </Group>
      )}
    </>
  );
}
