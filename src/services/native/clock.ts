import type { Clock } from '../system';

export const clock: Clock = {
  getNow: () => new Date(),
  // Not cached: the zone changes when the visitor travels.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
