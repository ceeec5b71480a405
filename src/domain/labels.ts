import type { Difficulty, Fee, PropertyType, Trail } from './content';

export const PROPERTY_TYPE_LABELS: Record<PropertyType, string> = {
  park: 'Park',
  historic_site: 'Historic site',
  trail: 'Trail',
  golf_course: 'Golf course',
  boat_launch: 'Boat launch',
  campground: 'Campground',
};

export const PROPERTY_TYPES = Object.keys(
  PROPERTY_TYPE_LABELS,
) as PropertyType[];

const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  moderate: 'Moderate',
  hard: 'Hard',
};

export function formatDifficulty(difficulty: Trail['difficulty']): string {
  return difficulty ? DIFFICULTY_LABELS[difficulty] : 'Not rated';
}

/** "$10", "$7.50", "$1,200" or "Free". */
export function formatFeeAmount({ amountCents }: Fee): string {
  if (amountCents === 0) {
    return 'Free';
  }
  const decimalCount = amountCents % 100 === 0 ? 0 : 2;
  const amount = (amountCents / 100).toFixed(decimalCount);
  return `$${amount.replace(/\B(?=(\d{3})+\b)/g, ',')}`;
}

/** "per vehicle". Also reads well for a unit that a newer server adds. */
export function formatFeeUnit({ unit }: Fee): string {
  return unit.replaceAll('_', ' ');
}

/** "1 place", "41 places". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present: "Park · Genesee · 62.4 mi". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Drops a generic suffix where space is short: "Watkins Glen". */
export function shortenPropertyName(name: string): string {
  return name.replace(/ State (Park|Historic Site)$/, '');
}
