import type { Schemas } from '../api/client';
import type { ThemeColor } from '../theme/theme';

interface OutcomeStyle {
  label: string;
  color: ThemeColor;
  dashArray?: string;
}

export const OUTCOMES: Record<Schemas['Outcome'], OutcomeStyle> = {
  created: { label: 'New', color: 'success' },
  updated: { label: 'Updated', color: 'info', dashArray: '8 5' },
  unchanged: { label: 'Unchanged', color: 'textMuted', dashArray: '2 5' },
};
