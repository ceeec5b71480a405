import Footprints from 'lucide-react-native/icons/footprints';
import Sunset from 'lucide-react-native/icons/sunset';
import { useServices } from '../../context/AppContext';
import { formatDistance, type LatLng } from '../../domain/distance';
import { FEATURE_KIND_LABELS, formatHeading } from '../../domain/map/mapText';
import { NEARBY_RADIUS_M } from '../../domain/map/nearbyProperties';
import {
  describeDaylight,
  findNearestFeature,
} from '../../domain/map/surroundings';
import { findNearestTrailPoint } from '../../domain/map/trailPosition';
import { useMapActions } from '../../hooks/map/mapStore';
import type { MapContent } from '../../hooks/map/useMapContent';
import { useNow } from '../../hooks/useDevice';
import { useSetting } from '../../hooks/useSettings';
import { LIGHT_COLORS } from '../../styles/tokens';
import { CardList } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FeatureSymbol, MapSymbol } from './MapSymbol';

const FEATURE_KINDS = ['parking', 'restroom'] as const;
/** Closer than this, a direction would only be GPS noise. */
const AT_TRAIL_DISTANCE_M = 15;

/** The nearest trail, parking and restroom, and the remaining daylight. */
export function NearbyRows({
  position,
  content,
}: {
  position: LatLng;
  content: MapContent;
}) {
  const { maps, missingIds, closedTrailIds, closedFeatureIds } = content;
  const { clock } = useServices();
  const units = useSetting('units');
  const { selectTrail, showFeature } = useMapActions();
  const daylight = describeDaylight(position, useNow(), clock.getTimeZone());
  const trailPoint = findNearestTrailPoint(maps, position, NEARBY_RADIUS_M);
  const absenceText =
    missingIds.length > 0
      ? "The map here isn't downloaded yet"
      : `None mapped within ${formatDistance(NEARBY_RADIUS_M, units)}`;
  const trailSymbol = (
    <MapSymbol icon={Footprints} color={LIGHT_COLORS.accent} />
  );

  return (
    <CardList>
      {trailPoint ? (
        <ListRow
          title={
            trailPoint.trail.name +
            (closedTrailIds.has(trailPoint.trail.id) ? ' (closed)' : '')
          }
          subtitle={`Nearest trail · ${
            trailPoint.distanceM < AT_TRAIL_DISTANCE_M
              ? 'right here'
              : formatHeading(position, trailPoint.point, units)
          }`}
          leading={trailSymbol}
          onPress={() => selectTrail(trailPoint.trail)}
        />
      ) : (
        <ListRow title="Trail" subtitle={absenceText} leading={trailSymbol} />
      )}
      {FEATURE_KINDS.map(kind => {
        const feature = findNearestFeature(
          maps,
          kind,
          position,
          closedFeatureIds,
        );
        return (
          <ListRow
            key={kind}
            title={feature?.name ?? FEATURE_KIND_LABELS[kind]}
            subtitle={
              feature
                ? `Nearest ${kind} · ${formatHeading(position, feature, units)}`
                : absenceText
            }
            leading={<FeatureSymbol kind={kind} />}
            onPress={feature && (() => showFeature(feature))}
          />
        );
      })}
      <ListRow
        title={daylight.title}
        subtitle={daylight.detail}
        leading={<MapSymbol icon={Sunset} color={LIGHT_COLORS.warning} />}
      />
    </CardList>
  );
}
