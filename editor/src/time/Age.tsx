import { formatAge } from '../../../src/domain/dateText';
import { useReferenceData } from '../api/ReferenceData';
import { formatInstant } from './zonedTime';

/** "12 min ago", with the exact time in the operator's zone as its tooltip. */
export function Age({ instant }: { instant: string }) {
  const { timeZone } = useReferenceData().config;
  return (
    <time
      dateTime={instant}
      title={formatInstant(instant, timeZone)}
      style={{ whiteSpace: 'nowrap' }}
    >
      {formatAge(new Date(instant), new Date(), timeZone)}
    </time>
  );
}
