import { memo } from 'react';

import type { PropertyOption } from '../api/ReferenceData';
import { PointMarker } from './PointMarker';

function Markers({ properties }: { properties: PropertyOption[] }) {
  return properties.map(property => (
    <PointMarker
      key={property.id}
      name={property.name}
      position={property}
      variant="context"
    />
  ));
}

/** Properties as landmarks. Memoized, because a form re-renders on every keystroke. */
export const PropertyMarkers = memo(Markers);
