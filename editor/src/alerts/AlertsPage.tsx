import { Bell } from 'lucide-react';

import { formatTimestamp } from '../../../src/domain/dateText';
import { useTimeZoneLookup } from '../api/ReferenceData';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { createOptions } from '../forms/values';
import { RecordList, type ListColumn } from '../lists/RecordList';
import { Age } from '../time/Age';
import { formatInstant } from '../time/zonedTime';
import { AlertLink } from './AlertLink';
import type { AlertGroup } from './alertValues';
import { EndAlertButton } from './EndAlertButton';

function AlertEnd({
  alert: { expiresAt, isActive, propertyIds },
}: {
  alert: AlertGroup;
}) {
  const timeZone = useTimeZoneLookup()(...propertyIds);
  if (!expiresAt) {
    return 'Until removed';
  }
  return isActive
    ? `Until ${formatTimestamp(new Date(expiresAt), new Date(), timeZone)}`
    : `Ended ${formatInstant(expiresAt, timeZone)}`;
}

const COLUMNS: ListColumn<'alerts'>[] = [
  {
    header: 'Alert',
    sort: 'title',
    render: alert => <AlertLink alert={alert} />,
  },
  {
    header: 'Posted',
    sort: 'postedAt',
    isSecondary: true,
    render: alert => <Age instant={alert.postedAt} />,
  },
  {
    header: 'Ends',
    sort: 'expiresAt',
    render: alert => <AlertEnd alert={alert} />,
  },
  {
    header: 'Action',
    isAction: true,
    render: alert => alert.isActive && <EndAlertButton alert={alert} />,
  },
];

const FILTERS = [
  {
    name: 'status',
    label: 'Status',
    emptyLabel: 'All alerts',
    options: createOptions({ active: 'Active', ended: 'Ended' }),
  },
];

export function AlertsPage() {
  const addButton = <AddButton to="/alerts/new">Post an alert</AddButton>;
  return (
    <Page title="Alerts" actions={addButton}>
      <RecordList
        kind="alerts"
        label="alerts"
        columns={COLUMNS}
        filters={FILTERS}
        defaultOrder={{ sort: 'postedAt', direction: 'desc' }}
        emptyMessage={
          <EmptyMessage
            icon={Bell}
            title="No alerts yet"
            description="Closures and warnings reach visitors’ phones within seconds."
          >
            {addButton}
          </EmptyMessage>
        }
      />
    </Page>
  );
}
