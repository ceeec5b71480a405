import { countDaysBetween, getLocalDate, getLocalTime } from './calendar';
import { findById, groupBy, moveToFront } from './collections';
import type { Alert, Property, Severity } from './content';
import { formatAge, formatDate, formatTime, formatWeekday } from './dateText';

export const SEVERITY_LABELS: Record<Severity, string> = {
  closure: 'Closure',
  warning: 'Warning',
  info: 'Info',
};

const SEVERITY_RANKS: Record<Severity, number> = {
  closure: 0,
  warning: 1,
  info: 2,
};

export interface PropertyAlerts {
  property: Property;
  isFavorite: boolean;
  alerts: Alert[];
}

export function isAlertActive({ expiresAt }: Alert, now: Date): boolean {
  return !expiresAt || Date.parse(expiresAt) >= now.getTime();
}

/** Closures, then warnings, then info; newest first within each. */
export function getActiveAlerts(alerts: readonly Alert[], now: Date): Alert[] {
  return alerts
    .filter(alert => isAlertActive(alert, now))
    .sort(
      (first, second) =>
        SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity] ||
        Date.parse(second.postedAt) - Date.parse(first.postedAt),
    );
}

/** Favorites first; otherwise in the order of each property's first alert. */
export function groupAlertsByProperty(
  activeAlerts: readonly Alert[],
  properties: readonly Property[],
  favoriteIds: ReadonlySet<string>,
): PropertyAlerts[] {
  const groups = [...groupBy(activeAlerts, alert => alert.propertyId)].flatMap(
    ([propertyId, alerts]) => {
      const property = findById(properties, propertyId);
      return property
        ? [{ property, isFavorite: favoriteIds.has(propertyId), alerts }]
        : [];
    },
  );
  return moveToFront(groups, group => group.isFavorite);
}

/** Returns the ids of the trails and map features that an alert closes. */
export function getClosedIds(activeAlerts: readonly Alert[]): {
  trailIds: Set<string>;
  mapFeatureIds: Set<string>;
} {
  const closures = activeAlerts.filter(alert => alert.severity === 'closure');
  return {
    trailIds: new Set(closures.flatMap(alert => alert.trailId ?? [])),
    mapFeatureIds: new Set(closures.flatMap(alert => alert.mapFeatureId ?? [])),
  };
}

/** "Until 9 PM", "Until Sunday" or, with no end, its age. */
export function formatAlertTime(
  alert: Alert,
  now: Date,
  timeZone: string,
): string {
  if (!alert.expiresAt) {
    return formatAge(new Date(alert.postedAt), now, timeZone);
  }
  const expiry = getLocalTime(new Date(alert.expiresAt), timeZone);
  const today = getLocalDate(now, timeZone);
  const dayCount = countDaysBetween(today, expiry.date);
  if (dayCount === 0 || (dayCount === 1 && expiry.minuteOfDay === 0)) {
    return `Until ${formatTime(expiry.minuteOfDay)}`;
  }
  return dayCount < 7
    ? `Until ${formatWeekday(expiry.date, 'long')}`
    : `Until ${formatDate(expiry.date, today)}`;
}
