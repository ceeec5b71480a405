import { SEVERITY_LABELS } from '../../../src/domain/alerts';
import { joinDetails } from '../../../src/domain/labels';
import { Thumbnail } from '../components/Thumbnail';
import { RecordLink } from '../lists/RecordLink';
import { formatPropertyNames, type AlertGroup } from './alertValues';
import { SEVERITY_ICONS } from './severity';

export function AlertLink({ alert }: { alert: AlertGroup }) {
  const { id, title, severity, isActive, closesProperty, propertyNames } =
    alert;
  return (
    <RecordLink
      to={`/alerts/${id}`}
      title={title}
      subtitle={joinDetails(
        closesProperty ? 'Whole-property closure' : SEVERITY_LABELS[severity],
        formatPropertyNames(propertyNames),
      )}
      leading={
        <Thumbnail
          icon={SEVERITY_ICONS[severity]}
          color={isActive ? severity : 'textMuted'}
        />
      }
    />
  );
}
