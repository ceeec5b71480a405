import type { Schemas } from './types';

export interface RegionOutline {
  name: string;
  areaCode: number;
  /** The counties that its properties are distributed over. */
  counties: string[];
  /** Encloses the stretch of the state's outline that is its coast. */
  coast?: Schemas['Bounds'];
}

function defineRegion(
  name: string,
  areaCode: number,
  counties: string,
  coast?: Schemas['Bounds'],
): RegionOutline {
  return { name, areaCode, counties: counties.split(', '), coast };
}

// prettier-ignore
export const REGIONS = [
  defineRegion('Western Highlands', 716, 'Allegany, Cattaraugus, Chautauqua', { n: 42.56, s: 42.3, e: -79.15, w: -79.7 }),
  defineRegion('Great Lakes Shore', 624, 'Erie, Genesee, Monroe, Niagara, Orleans', { n: 43.4, s: 43.25, e: -77.6, w: -78.95 }),
  defineRegion('Vineyard Lakes', 585, 'Cayuga, Livingston, Ontario, Schuyler, Seneca, Tompkins, Yates'),
  defineRegion('Southern Hills', 607, 'Broome, Chemung, Chenango, Cortland, Steuben, Tioga'),
  defineRegion('Canal Country', 680, 'Madison, Oneida, Onondaga, Oswego', { n: 43.68, s: 43.4, e: -76.15, w: -76.62 }),
  defineRegion('River Islands', 315, 'Jefferson, Lewis, St. Lawrence', { n: 44.55, s: 43.8, e: -75.65, w: -76.4 }),
  defineRegion('North Woods', 518, 'Clinton, Essex, Franklin, Hamilton, Warren'),
  defineRegion('Capital Valleys', 838, 'Albany, Montgomery, Otsego, Rensselaer, Saratoga, Schoharie, Washington'),
  defineRegion('Bluestone Mountains', 845, 'Delaware, Greene, Sullivan, Ulster'),
  defineRegion('Tidewater Highlands', 914, 'Columbia, Dutchess, Orange, Putnam, Westchester'),
  defineRegion('Ocean Shore', 631, 'Nassau, Suffolk', { n: 41.1, s: 40.55, e: -71.85, w: -73.6 }),
];
