import type {
  Fee,
  HoursException,
  HoursRule,
  Segment,
} from '../../../src/domain/content';
import { formatDistance } from '../../../src/domain/distance';
import {
  formatFeeAmount,
  formatFeeUnit,
  joinDetails,
} from '../../../src/domain/labels';
import { describeException, describeRule } from '../properties/hours/ruleText';
import { formatInstant } from '../time/zonedTime';

export interface FormatContext {
  timeZone: string;
  /** The current names of the records that a value can refer to. */
  namesById: Map<string, string>;
}

const INSTANT_FIELDS = ['start', 'end', 'postedAt', 'expiresAt'];
const ENUM_FIELDS = ['type', 'kind', 'icon', 'severity', 'difficulty'];
const NAMED_ID_FIELDS = ['regionId', 'propertyId', 'propertyIds', 'amenityIds'];

function formatText(
  field: string,
  text: string,
  { timeZone, namesById }: FormatContext,
): string {
  if (NAMED_ID_FIELDS.includes(field)) {
    return namesById.get(text) ?? '(deleted)';
  }
  if (INSTANT_FIELDS.includes(field)) {
    return formatInstant(text, timeZone);
  }
  return ENUM_FIELDS.includes(field) ? text.replaceAll('_', ' ') : text;
}

function formatObject(field: string, item: object): string {
  switch (field) {
    case 'hours':
      return describeRule(item as HoursRule);
    case 'hoursExceptions':
      return describeException(item as HoursException);
    case 'fees': {
      const fee = item as Fee;
      return `${fee.label}: ${formatFeeAmount(fee)} ${formatFeeUnit(fee)}`;
    }
    case 'segments': {
      const { name, lengthM } = item as Segment;
      return joinDetails(name || 'Unnamed', formatDistance(lengthM, 'mi'));
    }
    default:
      return Object.entries(item)
        .map(([key, value]) => `${key.toUpperCase()} ${value}`)
        .join(', ');
  }
}

/** Returns a recorded value in staff's words: a line for each item, and none if it is empty. */
export function formatValueLines(
  field: string,
  value: unknown,
  context: FormatContext,
): string[] {
  if (Array.isArray(value)) {
    return value.flatMap(item => formatValueLines(field, item, context));
  }
  if (value === null || value === '') {
    return [];
  }
  if (typeof value === 'boolean') {
    return [value ? 'Yes' : 'No'];
  }
  return [
    typeof value === 'object'
      ? formatObject(field, value)
      : formatText(field, String(value), context),
  ];
}
