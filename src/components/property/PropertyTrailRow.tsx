import { getClosedIds } from '../../domain/alerts';
import type { Trail } from '../../domain/content';
import { useActiveAlerts } from '../../hooks/useCatalog';
import { useOpenTab } from '../../hooks/useOpenTab';
import { TrailRow } from './TrailRow';

/** Opens the trail on the Map tab. */
export function PropertyTrailRow({ trail }: { trail: Trail }) {
  const { id: trailId, propertyId } = trail;
  const openTab = useOpenTab();
  // Not only this property's alerts: staff can move a trail after closing it.
  const closedIds = getClosedIds(useActiveAlerts());
  return (
    <TrailRow
      trail={trail}
      isClosed={closedIds.trailIds.has(trailId)}
      onPress={() =>
        openTab({ screen: 'Map', params: { propertyId, trailId } })
      }
    />
  );
}
