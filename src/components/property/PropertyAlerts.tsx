import { useState } from 'react';
import { moveToFront } from '../../domain/collections';
import type { Property } from '../../domain/content';
import { formatCount } from '../../domain/labels';
import { useActiveAlerts } from '../../hooks/useCatalog';
import { AlertCard } from '../alerts/AlertCard';
import { Button } from '../common/Button';

const INITIAL_ALERT_COUNT = 3;

export interface PropertyAlertsProps {
  property: Property;
  /** The alert that the visitor tapped: shown first, with its full text. */
  openedAlertId?: string;
}

export function PropertyAlerts({
  property,
  openedAlertId,
}: PropertyAlertsProps) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const activeAlerts = useActiveAlerts(property.id);
  const alerts = moveToFront(activeAlerts, ({ id }) => id === openedAlertId);
  const shownAlerts = isShowingAll
    ? alerts
    : alerts.slice(0, INITIAL_ALERT_COUNT);
  const hiddenCount = alerts.length - shownAlerts.length;
  return (
    <>
      {shownAlerts.map(alert => (
        <AlertCard
          // Another notification for this property resets which one is expanded.
          key={`${alert.id}/${openedAlertId}`}
          alert={alert}
          property={property}
          isInitiallyExpanded={alert.id === openedAlertId}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more alert')}`}
          variant="neutral"
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );
}
