import {
  CalendarDays,
  Map,
  MapPin,
  Route,
  Trees,
  type LucideIcon,
} from 'lucide-react';

import type { Schemas } from '../api/client';

export type ImportKind = Schemas['ImportKind'];

interface KindDetails {
  label: string;
  icon: LucideIcon;
  formats: string;
  requirements: string;
  /** Where the imported records are listed. */
  listPath: string;
}

/** In the order in which a new park system imports them. */
export const KINDS: Record<ImportKind, KindDetails> = {
  regions: {
    label: 'Regions',
    icon: Map,
    formats: 'CSV or XLSX',
    requirements:
      'Each row needs a name. Add an ID if your other files refer to regions by number.',
    listPath: '/regions',
  },
  properties: {
    label: 'Properties',
    icon: Trees,
    formats: 'CSV, XLSX, GeoJSON, GPX, KML, KMZ or a zipped shapefile',
    requirements:
      'Each row needs a name and a position. Yes/no columns, such as “Camping”, become amenities.',
    listPath: '/properties',
  },
  trails: {
    label: 'Trails',
    icon: Route,
    formats: 'GeoJSON, GPX, KML, KMZ, a zipped shapefile, or CSV with WKT',
    requirements:
      'Lines with the same name in the same property become one trail. Unnamed lines are kept.',
    listPath: '/trails',
  },
  'map-features': {
    label: 'Map features',
    icon: MapPin,
    formats: 'GeoJSON, GPX, KML, KMZ, a zipped shapefile, CSV or XLSX',
    requirements:
      'Points such as parking, restrooms and viewpoints. Each goes to the property it names, or else the nearest.',
    listPath: '/map-features',
  },
  events: {
    label: 'Events',
    icon: CalendarDays,
    formats: 'CSV or XLSX',
    requirements:
      'Each row needs a title, a property and a date. Times are local to the property.',
    listPath: '/events',
  },
};

export const KIND_NAMES = Object.keys(KINDS) as ImportKind[];

export function belongsToProperty(kind: ImportKind): boolean {
  return kind !== 'regions' && kind !== 'properties';
}
