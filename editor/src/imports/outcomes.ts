import { LIGHT_COLORS } from '../../../src/styles/tokens';
import type { Schemas } from '../api/client';
import type { ThemeColor } from '../theme/theme';

interface OutcomeStyle {
  label: string;
  color: ThemeColor;
  /** The map is light in both themes. */
  mapColor: string;
  dashArray?: string;
}

export const OUTCOMES: Record<Schemas['Outcome'], OutcomeStyle> = {
  created: { label: 'New', color: 'success', mapColor: LIGHT_COLORS.success },
  updated: {
    label: 'Updated',
    color: 'info',
    mapColor: LIGHT_COLORS.info,
    dashArray: '8 5',
  },
  unchanged: {
    label: 'Unchanged',
    color: 'textMuted',
    mapColor: LIGHT_COLORS.textMuted,
    dashArray: '2 5',
  },
};
