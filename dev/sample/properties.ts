import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AmenityId } from './amenities';
import { getRelativeDate, TIME_ZONE } from './dates';
import { applyOffset, calculateBounds, createSiteAllocator } from './geography';
import { SCHEDULES } from './hours';
import { getImageAlt, getImageUrls, type Palette } from './illustrations';
import { createSlug, getByName, getItem } from './lookup';
import { PROFILES, type FeeRange, type Profile } from './profiles';
import { createPropertyMap, getFootprint } from './propertyMap';
import { createRandom, type Random } from './random';
import type { RegionOutline } from './regions';
import { createTrailNetwork } from './trailNetwork';
import type { Schemas } from './types';

/** These have every option of their profile, and the most alerts and events. */
export const SHOWCASE = {
  gorge: 'Hemlock Gorge State Park',
  lake: 'Silver Heron Lake State Park',
  ridge: 'Thunder Ledge State Park',
  beach: 'Gull Point Beach State Park',
};

const SAMPLE_NOTICE = 'This is a sample listing. The place is fictional.';
const PALETTES: Palette[] = ['day', 'day', 'golden', 'golden', 'dusk'];

const AMENITY_FEES: [AmenityId, FeeRange][] = [
  ['camping', ['Tent site', 'per_night', 18, 26]],
  ['camping', ['Electric site', 'per_night', 28, 38]],
  ['cabins', ['Cabin', 'per_night', 58, 95]],
];

function readRows(regionName: string) {
  return readFileSync(path.join(__dirname, 'properties.tsv'), 'utf8')
    .split(/\r?\n/)
    .map(line => line.split('\t'))
    .filter(([region]) => region === regionName)
    .map(cells => ({
      profile: getByName(PROFILES, getItem(cells, 1)),
      name: getItem(cells, 2),
      summary: getItem(cells, 3),
    }));
}

function drawAmenities(random: Random, profile: Profile, isShowcase: boolean) {
  const amenityIds = [
    ...profile.optionalAmenities.filter(
      id => isShowcase || random.drawBoolean(id === 'camping' ? 0.3 : 0.6),
    ),
    ...profile.amenities,
  ];
  if (amenityIds.includes('camping')) {
    amenityIds.push('showers');
  }
  return amenityIds;
}

function drawFees(random: Random, profile: Profile, amenityIds: AmenityId[]) {
  const amenityFees = AMENITY_FEES.filter(([id]) => amenityIds.includes(id));
  return [...profile.fees, ...amenityFees.map(([, fee]) => fee)].map(
    ([label, unit, min, max]): Schemas['Fee'] => ({
      label,
      unit,
      amountCents: Math.round(random.drawNumber(min, max)) * 100,
    }),
  );
}

function drawTips(random: Random, profile: Profile, amenityIds: AmenityId[]) {
  return [
    ...random.shuffle(profile.tips).slice(0, 3),
    amenityIds.includes('pets')
      ? 'Dogs are welcome on a 6-foot leash.'
      : 'Service animals are welcome, but pets are not allowed.',
    SAMPLE_NOTICE,
  ];
}

function drawHoursExceptions(
  random: Random,
  now: Date,
): Schemas['HoursException'][] {
  const dayCount = Math.round(random.drawNumber(2, 5));
  const date = getRelativeDate(now, dayCount);
  const exception = random.pickOne([
    { open: '12:00', close: '16:00', note: 'Short day for staff training' },
    { open: null, close: null, note: 'Closed for building maintenance' },
  ]);
  return [{ startDate: date, endDate: date, ...exception }];
}

/** Creates the properties that properties.tsv lists for `region`, each with its map. */
export function createRegionProperties(region: RegionOutline, now: Date) {
  const allocateSite = createSiteAllocator(region);

  return readRows(region.name).map(({ profile, name, summary }, index) => {
    const id = createSlug(name);
    const random = createRandom(id);
    const isShowcase = Object.values(SHOWCASE).includes(name);
    const amenityIds = drawAmenities(random, profile, isShowcase);
    const network = profile.terrain
      ? createTrailNetwork(random, profile.terrain, amenityIds)
      : { trails: [], features: [] };
    const footprint = getFootprint(network);
    const isCoastal = profile.isCoastal ?? false;
    const site = allocateSite(random, { isCoastal, footprint });
    const palette = isShowcase ? 'day' : random.pickOne(PALETTES);
    const { imageUrl, thumbnailUrl } = getImageUrls(profile.scene, palette);
    const schedule = isShowcase ? 'longDay' : random.pickOne(profile.schedules);
    const isUnstaffed = schedule === 'notPosted';
    const hasException =
      profile.type === 'historic_site' && random.drawBoolean(0.4);

    const property: Schemas['Property'] = {
      id,
      name,
      type: profile.type,
      regionId: createSlug(region.name),
      lat: site[1],
      lng: site[0],
      timeZone: TIME_ZONE,
      summary,
      heroImageUrl: imageUrl,
      heroThumbnailUrl: thumbnailUrl,
      heroImageAlt: getImageAlt(profile.scene, palette),
      phone: isUnstaffed ? null : `(${region.areaCode}) 555-0${100 + index}`,
      websiteUrl: `https://parks.example.org/${id}`,
      reservationUrl: amenityIds.includes('camping')
        ? `https://reservations.example.org/${id}`
        : null,
      hours: SCHEDULES[schedule],
      hoursExceptions: hasException ? drawHoursExceptions(random, now) : [],
      fees: isUnstaffed ? [] : drawFees(random, profile, amenityIds),
      knowBeforeYouGo: drawTips(random, profile, amenityIds),
      amenityIds,
      mapUpdatedAt: profile.terrain ? now.toISOString() : null,
      mapBounds: profile.terrain
        ? calculateBounds(footprint.map(offset => applyOffset(site, offset)))
        : null,
      updatedAt: now.toISOString(),
    };
    return { property, ...createPropertyMap(id, network, site) };
  });
}
