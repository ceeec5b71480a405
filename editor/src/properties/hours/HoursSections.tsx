import type { HoursException, HoursRule } from '../../../../src/domain/content';
import { Section } from '../../components/Section';
import { AddItemButton, ListError } from '../../forms/ListControls';
import type { PropertySectionProps } from '../propertyValues';
import { ExceptionFields } from './ExceptionFields';
import { RuleFields } from './RuleFields';
import { WEEKDAYS } from './ruleText';

const NEW_RULE: HoursRule = {
  daysOfWeek: WEEKDAYS,
  open: '08:00',
  close: '17:00',
  seasonStart: null,
  seasonEnd: null,
  closedNote: null,
};

const NEW_EXCEPTION: HoursException = {
  startDate: '',
  endDate: '',
  open: null,
  close: null,
  note: '',
};

export function HoursSections({ form }: PropertySectionProps) {
  const { hours, hoursExceptions } = form.values;
  return (
    <>
      <Section
        title="Hours"
        description={
          hours.length === 0
            ? 'Visitors see “Hours not posted” until you add a rule.'
            : 'Days that no rule covers are closed. A closing time before the opening time is on the next day.'
        }
      >
        {hours.map((rule, index) => (
          <RuleFields key={index} form={form} rule={rule} index={index} />
        ))}
        <ListError error={form.errors.hours} />
        <AddItemButton onClick={() => form.insertListItem('hours', NEW_RULE)}>
          Add hours rule
        </AddItemButton>
      </Section>
      <Section
        title="Exceptions"
        description="Holidays and other dates that replace the usual hours."
      >
        {hoursExceptions.map((exception, index) => (
          <ExceptionFields
            key={index}
            form={form}
            exception={exception}
            index={index}
          />
        ))}
        <ListError error={form.errors.hoursExceptions} />
        <AddItemButton
          onClick={() => form.insertListItem('hoursExceptions', NEW_EXCEPTION)}
        >
          Add exception
        </AddItemButton>
      </Section>
    </>
  );
}
