import { addDays, getLocalDate } from '../../../src/domain/calendar';
import type { Severity } from '../../../src/domain/content';
import type { Schemas } from '../api/client';
import { convertToInstant, convertToWallClock } from '../time/zonedTime';

export type AlertGroup = Schemas['AdminAlertGroup'];
export type AlertTarget = 'property' | 'trail' | 'feature' | 'other';

export const END_MODE_LABELS = {
  tonight: 'Tonight',
  threeDays: 'In 3 days',
  never: 'Until removed',
  custom: 'Pick a time',
};

export interface AlertValues {
  propertyIds: string[];
  severity: Severity;
  /** Null until chosen: a default could close a whole park by mistake. */
  target: AlertTarget | null;
  trailId: string | null;
  mapFeatureId: string | null;
  title: string;
  body: string;
  endMode: keyof typeof END_MODE_LABELS;
  /** Wall-clock time in the properties' zone, for the `custom` mode. */
  expiresAt: string;
}

function getTarget({
  closesProperty,
  trailId,
  mapFeatureId,
}: AlertGroup): AlertTarget {
  if (closesProperty) {
    return 'property';
  }
  if (trailId) {
    return 'trail';
  }
  return mapFeatureId ? 'feature' : 'other';
}

export function getAlertValues(
  alert: AlertGroup | null,
  propertyIds: string[],
  timeZone: string,
): AlertValues {
  return {
    propertyIds,
    severity: alert?.severity ?? 'closure',
    target: alert && getTarget(alert),
    trailId: alert?.trailId ?? null,
    mapFeatureId: alert?.mapFeatureId ?? null,
    title: alert?.title ?? '',
    body: alert?.body ?? '',
    endMode: alert?.expiresAt ? 'custom' : 'never',
    expiresAt: alert?.expiresAt
      ? convertToWallClock(alert.expiresAt, timeZone)
      : '',
  };
}

export interface ExpiryContext {
  now: Date;
  timeZone: string;
  storedExpiry?: string | null;
}

/** "Tonight" and "In 3 days" end at midnight in the properties' zone. */
export function getExpiry(
  { endMode, expiresAt }: AlertValues,
  { now, timeZone, storedExpiry }: ExpiryContext,
): string | null {
  if (endMode === 'never') {
    return null;
  }
  if (endMode === 'custom') {
    return convertToInstant(expiresAt, timeZone, storedExpiry);
  }
  const lastDate = addDays(
    getLocalDate(now, timeZone),
    endMode === 'tonight' ? 0 : 3,
  );
  return convertToInstant(`${addDays(lastDate, 1)}T00:00`, timeZone);
}

export function getAlertFields(values: AlertValues, context: ExpiryContext) {
  const { propertyIds, severity, target, title, body } = values;
  return {
    propertyIds,
    severity,
    title,
    body,
    closesProperty: severity === 'closure' && target === 'property',
    trailId: target === 'trail' ? values.trailId : null,
    mapFeatureId: target === 'feature' ? values.mapFeatureId : null,
    expiresAt: getExpiry(values, context),
  };
}

/** The server cannot tell an unanswered choice from "Something else". */
export function validateAlert({
  severity,
  target,
  trailId,
  mapFeatureId,
  propertyIds,
}: AlertValues) {
  if (propertyIds.length === 0) {
    return { propertyIds: 'Choose at least one property.' };
  }
  return {
    target: severity === 'closure' && !target ? 'Choose what is closed.' : null,
    trailId: target === 'trail' && !trailId ? 'Choose a trail.' : null,
    mapFeatureId:
      target === 'feature' && !mapFeatureId ? 'Choose a feature.' : null,
  };
}

/** "Letchworth State Park", or "Letchworth State Park and 11 more". */
export function formatPropertyNames([
  firstName = '',
  ...otherNames
]: string[]): string {
  return otherNames.length > 0
    ? `${firstName} and ${otherNames.length} more`
    : firstName;
}
