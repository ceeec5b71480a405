import { addHours } from './dates';
import { createSlug, getByName } from './lookup';
import { SHOWCASE } from './properties';
import type { SampleContent, Schemas } from './types';

interface AlertRow {
  severity: Schemas['Severity'];
  title: string;
  body: string;
  propertyNames: string[];
  ageHours: number;
  remainingDays?: number;
  closesProperty?: boolean;
  trailName?: string;
  featureName?: string;
}

// prettier-ignore
const ALERTS: AlertRow[] = [
  { severity: 'closure', title: 'Gorge Trail closed', propertyNames: [SHOWCASE.gorge], trailName: 'Gorge Trail', ageHours: 0.2, remainingDays: 3, body: 'Crews are removing loose rock above the Stone Bridge. All other trails are open, and you can still reach the Upper Falls along the rim.' },
  { severity: 'closure', title: 'Closed for storm cleanup', propertyNames: ['Raven Cliffs State Park'], closesProperty: true, ageHours: 5, remainingDays: 4, body: 'Fallen trees and power lines are blocking the entrance road. Please do not park on the highway and walk in.' },
  { severity: 'closure', title: 'Closed for ramp replacement', propertyNames: ['Ferry Slip Boat Launch'], closesProperty: true, ageHours: 140, body: 'The ramp and lot are closed until the new concrete has cured. Use Pike Bay Boat Launch in the meantime.' },
  { severity: 'closure', title: 'Canoe Launch closed', propertyNames: [SHOWCASE.lake], featureName: 'Canoe Launch', ageHours: 27, remainingDays: 12, body: 'The dock is being replaced with one that has a transfer bench and rollers. The rest of the park is open.' },
  { severity: 'warning', title: 'High water in the creek', propertyNames: [SHOWCASE.gorge], ageHours: 9, remainingDays: 2, body: 'The creek is fast and cold. Stay out of the water and keep children close on the bridges.' },
  { severity: 'warning', title: 'High winds and waves', propertyNames: [SHOWCASE.beach, 'Driftwood Strand State Park', 'Plover Spit State Park', 'Twenty Mile Light'], ageHours: 3, remainingDays: 2, body: 'Gusts may reach 50 mph along the shore. Keep off piers and breakwaters until the wind drops.' },
  { severity: 'warning', title: 'Slippery rock on the ledges', propertyNames: [SHOWCASE.ridge], ageHours: 20, remainingDays: 6, body: 'Open rock near the summit is slick. Wear boots with good traction and allow extra time to come down.' },
  { severity: 'warning', title: 'Stream crossing washed out', propertyNames: ['Seven Carries Trail'], ageHours: 75, body: 'The footbridge before the lean-to is gone. The ford is knee-deep, and unsafe after heavy rain.' },
  { severity: 'info', title: 'Shuttle from the overflow lot', propertyNames: ['Stormwatch Mountain State Park'], ageHours: 50, remainingDays: 30, body: 'While the main lot is repaved, a free shuttle runs to the trailhead every 20 minutes.' },
  { severity: 'info', title: 'Library under restoration', propertyNames: ['Riverview Mansion'], ageHours: 200, remainingDays: 45, body: 'Tours continue as usual, and you can watch conservators at work on the ceiling.' },
  { severity: 'info', title: 'Card payments only', propertyNames: [SHOWCASE.lake], ageHours: 96, remainingDays: 20, body: 'The new pay station at the entrance takes cards and phones. Pass holders can drive straight in.' },
];

export function createAlerts(
  content: Pick<SampleContent, 'properties' | 'trails' | 'mapFeatures'>,
  now: Date,
): Schemas['Alert'][] {
  return ALERTS.flatMap(row =>
    row.propertyNames.map(propertyName => {
      const propertyId = getByName(content.properties, propertyName).id;
      const groupId = createSlug(row.title);

      function findRecordId(
        records: { id: string; name: string; propertyId: string }[],
        name: string | undefined,
      ): string | null {
        const candidates = records.filter(
          record => record.propertyId === propertyId,
        );
        return name ? getByName(candidates, name).id : null;
      }

      return {
        id: `${propertyId}-${groupId}`,
        groupId,
        propertyId,
        severity: row.severity,
        title: row.title,
        body: row.body,
        closesProperty: row.closesProperty ?? false,
        trailId: findRecordId(content.trails, row.trailName),
        mapFeatureId: findRecordId(content.mapFeatures, row.featureName),
        postedAt: addHours(now, -row.ageHours),
        expiresAt: row.remainingDays
          ? addHours(now, 24 * row.remainingDays)
          : null,
      };
    }),
  );
}
