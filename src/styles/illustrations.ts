import type { ImageRequireSource } from 'react-native';
import campgroundDay from '../assets/illustrations/campground-day.jpg';
import campgroundDusk from '../assets/illustrations/campground-dusk.jpg';
import fortDay from '../assets/illustrations/fort-day.jpg';
import golfDay from '../assets/illustrations/golf-day.jpg';
import lakeDay from '../assets/illustrations/lake-day.jpg';
import lakeDusk from '../assets/illustrations/lake-dusk.jpg';
import marinaDay from '../assets/illustrations/marina-day.jpg';
import ridgeDay from '../assets/illustrations/ridge-day.jpg';
import ridgeGolden from '../assets/illustrations/ridge-golden.jpg';
import trailDay from '../assets/illustrations/trail-day.jpg';
import waterfallDay from '../assets/illustrations/waterfall-day.jpg';
import type { Property, PropertyType } from '../domain/content';

export const ILLUSTRATIONS = {
  campgroundDay,
  campgroundDusk,
  fortDay,
  golfDay,
  lakeDay,
  lakeDusk,
  marinaDay,
  ridgeDay,
  ridgeGolden,
  trailDay,
  waterfallDay,
};

type IllustrationList = readonly [ImageRequireSource, ...ImageRequireSource[]];

const LANDSCAPES: IllustrationList = [
  lakeDay,
  ridgeGolden,
  waterfallDay,
  trailDay,
  lakeDusk,
  ridgeDay,
];

const ILLUSTRATIONS_BY_TYPE: Record<PropertyType, IllustrationList> = {
  park: LANDSCAPES,
  historic_site: [fortDay],
  trail: [trailDay, ridgeDay],
  golf_course: [golfDay],
  boat_launch: [marinaDay],
  campground: [campgroundDay, campgroundDusk],
};

/** Varies with `id`, so that a list with no photos does not repeat one scene. */
export function pickIllustration(
  id: string,
  candidates: IllustrationList = LANDSCAPES,
): ImageRequireSource {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return candidates[checksum % candidates.length] ?? candidates[0];
}

export function getPropertyIllustration({
  id,
  type,
}: Property): ImageRequireSource {
  return pickIllustration(id, ILLUSTRATIONS_BY_TYPE[type]);
}
