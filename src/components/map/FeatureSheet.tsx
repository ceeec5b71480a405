import Compass from 'lucide-react-native/icons/compass';
import Navigation from 'lucide-react-native/icons/navigation';
import type { MapFeature, Property } from '../../domain/content';
import { joinDetails } from '../../domain/labels';
import { FEATURE_KIND_LABELS, formatHeading } from '../../domain/map/mapText';
import { useVisitor } from '../../hooks/map/useVisitor';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useSetting } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AccessibilityLine, IconLine } from './IconLine';
import { MapSheet } from './MapSheet';
import { SelectionAlerts } from './SelectionAlerts';

export function FeatureSheet({
  property,
  feature,
}: {
  property: Property;
  feature: MapFeature;
}) {
  const units = useSetting('units');
  const visitor = useVisitor();
  const { openDirections } = useExternalLinks();
  return (
    <MapSheet
      title={feature.name}
      subtitle={joinDetails(FEATURE_KIND_LABELS[feature.kind], property.name)}
    >
      <SelectionAlerts property={property} mapFeatureId={feature.id} />
      {feature.description ? <AppText>{feature.description}</AppText> : null}
      <AccessibilityLine accessible={feature.accessible} />
      {visitor && (
        <IconLine
          icon={Compass}
          text={`${formatHeading(visitor, feature, units)} of ${visitor.isStale ? 'your last location' : 'you'}`}
        />
      )}
      <Button
        label="Directions"
        icon={Navigation}
        variant="tonal"
        onPress={() => openDirections(feature)}
      />
    </MapSheet>
  );
}
