import { Info, OctagonX, TriangleAlert, type LucideIcon } from 'lucide-react';

import type { Severity } from '../../../src/domain/content';

export const SEVERITY_ICONS: Record<Severity, LucideIcon> = {
  closure: OctagonX,
  warning: TriangleAlert,
  info: Info,
};
