import type { Property } from '../../domain/content';
import { useActiveAlerts } from '../../hooks/useCatalog';
import { AlertCard } from '../alerts/AlertCard';

export interface SelectionAlertsProps {
  property: Property;
  trailId?: string;
  mapFeatureId?: string;
}

/** The alerts about one trail or feature, and any that close its property. */
export function SelectionAlerts({
  property,
  trailId,
  mapFeatureId,
}: SelectionAlertsProps) {
  return useActiveAlerts()
    .filter(
      alert =>
        (alert.closesProperty && alert.propertyId === property.id) ||
        alert.trailId === trailId ||
        alert.mapFeatureId === mapFeatureId,
    )
    .map(alert => (
      <AlertCard key={alert.id} alert={alert} property={property} />
    ));
}
