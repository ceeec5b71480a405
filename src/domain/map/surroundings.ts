import CheapRuler from 'cheap-ruler';
import { addDays, getLocalTime, MINUTES_PER_DAY } from '../calendar';
import type { MapFeature, MapFeatureKind } from '../content';
import { formatTime } from '../dateText';
import { calculateDistanceM, sortByDistance, type LatLng } from '../distance';
import { getSunTimes } from '../sun';
import type { IndexedMap } from './indexedMap';
import { NEARBY_RADIUS_M } from './nearbyProperties';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Returns the nearest of eight directions, relative to true north. */
export function getCompassDirection(from: LatLng, to: LatLng): string {
  const bearing = new CheapRuler(from.lat).bearing(
    [from.lng, from.lat],
    [to.lng, to.lat],
  );
  return COMPASS_DIRECTIONS.at(Math.round(bearing / 45)) ?? '';
}

/** Skips closed features, and those beyond `NEARBY_RADIUS_M`. */
export function findNearestFeature(
  maps: readonly IndexedMap[],
  kind: MapFeatureKind,
  position: LatLng,
  closedFeatureIds: ReadonlySet<string>,
): MapFeature | undefined {
  const candidates = maps
    .flatMap(map => map.mapFeatures)
    .filter(feature => feature.kind === kind)
    .filter(feature => !closedFeatureIds.has(feature.id));
  const [nearest] = sortByDistance(candidates, position, feature => feature);
  return nearest && calculateDistanceM(position, nearest) <= NEARBY_RADIUS_M
    ? nearest
    : undefined;
}

/** "2 hr 5 min", "2 hr" or "45 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Describes the time until sunset or, at night, the next sunrise. */
export function describeDaylight(
  { lat, lng }: LatLng,
  now: Date,
  timeZone: string,
): { title: string; detail: string | null } {
  const { date, minuteOfDay } = getLocalTime(now, timeZone);
  // Far north, yesterday's sunset can come after midnight.
  for (const dayOffset of [-1, 0, 1]) {
    const times = getSunTimes({ lat, lng, timeZone }, addDays(date, dayOffset));
    const minute = minuteOfDay - dayOffset * MINUTES_PER_DAY;
    if (times.kind !== 'rises_and_sets') {
      if (dayOffset >= 0) {
        const verb = times.kind === 'always_up' ? 'set' : 'rise';
        return { title: `The sun doesn't ${verb} today`, detail: null };
      }
    } else if (minute < times.sunrise) {
      const detail = `Sunrise at ${formatTime(times.sunrise)}`;
      return { title: 'The sun is down', detail };
    } else if (minute < times.sunset) {
      return {
        title: `${formatDuration(times.sunset - minute)} until sunset`,
        detail: `Sunset at ${formatTime(times.sunset)}`,
      };
    }
  }
  return { title: 'The sun is down', detail: null };
}
