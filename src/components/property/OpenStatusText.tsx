import type { Property } from '../../domain/content';
import type { OpenStatus } from '../../domain/hours';
import { summarizeOpenStatus } from '../../domain/hoursText';
import { useOpenStatus } from '../../hooks/useCatalog';
import { useDistanceText } from '../../hooks/useLocation';
import type { ColorName } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export const OPEN_STATE_COLORS: Record<OpenStatus['state'], ColorName> = {
  open: 'success',
  closed: 'closure',
  not_posted: 'textMuted',
};

/** "Open until sunset · 7.9 mi". */
export function OpenStatusText({ property }: { property: Property }) {
  const status = useOpenStatus(property);
  const distance = useDistanceText(property);
  const { label, detail } = summarizeOpenStatus(status);
  return (
    <AppText variant="caption" color="textMuted">
      <AppText
        variant={status.state === 'not_posted' ? 'caption' : 'captionStrong'}
        color={OPEN_STATE_COLORS[status.state]}
      >
        {label}
      </AppText>
      {detail && ` ${detail}`}
      {distance && ` · ${distance}`}
    </AppText>
  );
}
