import { Group, NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';

import { formatMonth } from '../../../../src/domain/dateText';
import { FieldGroup } from '../../forms/FieldGroup';
import { LEAP_YEAR } from './ruleText';

function padNumber(number: number): string {
  return String(number).padStart(2, '0');
}

function listNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => padNumber(index + 1));
}

function countDays(month: string): number {
  return new Date(Date.UTC(LEAP_YEAR, Number(month), 0)).getUTCDate();
}

const MONTH_OPTIONS = listNumbers(12).map(month => ({
  value: month,
  label: formatMonth(`${LEAP_YEAR}-${month}-01`, 'long'),
}));

interface Props {
  label: string;
  /** `MM-DD`. */
  value?: string;
  onChange: (value: string) => void;
  error?: ReactNode;
}

/** A day that recurs every year. */
export function MonthDayField({ label, value = '', onChange, error }: Props) {
  const [month = '01', day = '01'] = value.split('-');

  function changeMonth(newMonth: string) {
    onChange(
      `${newMonth}-${padNumber(Math.min(Number(day), countDays(newMonth)))}`,
    );
  }

  return (
    <FieldGroup label={label} error={error}>
      <Group gap="xs" wrap="nowrap">
        <NativeSelect
          aria-label="Month"
          data={MONTH_OPTIONS}
          value={month}
          onChange={event => changeMonth(event.currentTarget.value)}
          flex={3}
        />
        <NativeSelect
          aria-label="Day"
          data={listNumbers(countDays(month)).map(number => ({
            value: number,
            label: String(Number(number)),
          }))}
          value={day}
          onChange={event => onChange(`${month}-${event.currentTarget.value}`)}
          flex={2}
        />
      </Group>
    </FieldGroup>
  );
}
