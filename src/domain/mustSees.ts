import type { CalendarDate } from './calendar';
import type { MustSee } from './content';

const CAROUSEL_SIZE = 5;

/** A pseudo-random rank in [-1, 1] that depends only on `id` and `seed`. */
function calculateRank(id: string, seed: number): number {
  let rank = seed;
  for (const character of id) {
    rank = Math.sin(rank * 10_000 + character.charCodeAt(0));
  }
  return rank;
}

export function isMustSeeActive(
  { activeFrom, activeTo }: MustSee,
  today: CalendarDate,
): boolean {
  return activeFrom <= today && today <= activeTo;
}

/**
 * Picks five at random among those active on `today`. An equal `seed` gives an
 * equal order, so a background refresh does not move the cards.
 */
export function pickMustSees(
  mustSees: readonly MustSee[],
  today: CalendarDate,
  seed: number,
): MustSee[] {
  return mustSees
    .filter(mustSee => isMustSeeActive(mustSee, today))
    .map(mustSee => ({ mustSee, rank: calculateRank(mustSee.id, seed) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, CAROUSEL_SIZE)
    .map(({ mustSee }) => mustSee);
}
