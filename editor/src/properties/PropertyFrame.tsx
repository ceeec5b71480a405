import { Button } from '@mantine/core';
import { Bell } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import type { Property } from '../../../src/domain/content';
import { LinkTabs } from '../components/LinkTabs';
import { RecordPage } from '../forms/RecordPage';

/** The heading and tabs that a property's three pages share. */
export function PropertyFrame({
  property,
  children,
}: {
  property: Property | null;
  children: ReactNode;
}) {
  const path = `/properties/${property?.id}`;
  const alertButton = (
    <Button
      component={Link}
      to={`/alerts/new?propertyId=${property?.id}`}
      variant="light"
      leftSection={<Bell size={18} />}
    >
      Alert
    </Button>
  );
  return (
    <RecordPage
      kind="properties"
      id={property?.id}
      title={property?.name}
      actions={alertButton}
    >
      {property && (
        <LinkTabs
          label="Property"
          links={[
            { label: 'Details', to: path },
            { label: 'Trails', to: `${path}/trails` },
            { label: 'Map features', to: `${path}/map-features` },
          ]}
        />
      )}
      {children}
    </RecordPage>
  );
}
