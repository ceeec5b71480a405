import { useEffect, useState } from 'react';
import { useServices } from '../../context/AppContext';
import type { DevicePosition } from '../../services/location';
import { usePosition } from '../useLocation';

const STALE_POSITION_AGE_MS = 120_000;

export interface Visitor extends DevicePosition {
  isStale: boolean;
}

/** Returns the last position, and renders again on every update. */
export function useVisitor(): Visitor | null {
  const { clock } = useServices();
  const position = usePosition();
  const [stalePosition, setStalePosition] = useState<DevicePosition | null>(
    null,
  );

  useEffect(() => {
    if (position) {
      const ageMs = clock.getNow().getTime() - position.timestampMs;
      const timer = setTimeout(
        () => setStalePosition(position),
        Math.max(STALE_POSITION_AGE_MS - ageMs, 0),
      );
      return () => clearTimeout(timer);
    }
  }, [position, clock]);

  return position && { ...position, isStale: position === stalePosition };
}
