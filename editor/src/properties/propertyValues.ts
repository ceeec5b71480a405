import type { UseFormReturnType } from '@mantine/form';

import type { Fee } from '../../../src/domain/content';
import type { Schemas } from '../api/client';
import { createImageValue } from '../forms/ImageField';
import { parseNumber, type NumberValue } from '../forms/values';

export interface FeeValue {
  label: string;
  /** In dollars. Named as in the API, so that its errors land on this field. */
  amountCents: NumberValue;
  unit: Fee['unit'];
}

export function getPropertyValues(
  property: Schemas['AdminProperty'] | null,
  defaultTimeZone: string,
) {
  return {
    name: property?.name ?? '',
    type: property?.type ?? 'park',
    regionId: property?.regionId ?? null,
    summary: property?.summary ?? '',
    image: createImageValue(property?.heroImageId, property?.heroImageUrl),
    heroImageAlt: property?.heroImageAlt ?? '',
    lat: (property?.lat ?? '') as NumberValue,
    lng: (property?.lng ?? '') as NumberValue,
    timeZone: property?.timeZone ?? defaultTimeZone,
    hours: property?.hours ?? [],
    hoursExceptions: property?.hoursExceptions ?? [],
    fees: (property?.fees ?? []).map((fee): FeeValue => ({
      ...fee,
      amountCents: fee.amountCents / 100,
    })),
    knowBeforeYouGo: property?.knowBeforeYouGo ?? [],
    amenityIds: property?.amenityIds ?? [],
    phone: property?.phone ?? '',
    websiteUrl: property?.websiteUrl ?? '',
    reservationUrl: property?.reservationUrl ?? '',
  };
}

export type PropertyValues = ReturnType<typeof getPropertyValues>;

export interface PropertySectionProps {
  form: UseFormReturnType<PropertyValues>;
}

export function getPropertyBody({
  image,
  ...values
}: PropertyValues): Schemas['PropertyInput'] {
  return {
    ...values,
    regionId: values.regionId ?? '',
    lat: parseNumber(values.lat),
    lng: parseNumber(values.lng),
    heroImageId: image?.id ?? null,
    heroImageAlt: image && values.heroImageAlt,
    fees: values.fees.map(fee => ({
      ...fee,
      amountCents: Math.round(parseNumber(fee.amountCents) * 100),
    })),
  };
}
