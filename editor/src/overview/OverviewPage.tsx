import { Button, Card, SimpleGrid, Stack } from '@mantine/core';
import { Trees } from 'lucide-react';
import { Link } from 'react-router';

import { api } from '../api/client';
import { AddButton } from '../components/AddButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { Page } from '../components/Page';
import { QueryContent } from '../components/QueryContent';
import {
  ActiveAlertsSection,
  IncompletePropertiesSection,
  MustSeesSection,
  SpotlightSection,
} from './sections';

const REFRESH_INTERVAL_MS = 60_000;

function Welcome() {
  return (
    <Card>
      <EmptyMessage
        icon={Trees}
        title="Nothing is published yet"
        description="Import your properties from a file, or start by hand with a region."
      >
        <Button component={Link} to="/import?kind=properties">
          Import a file
        </Button>
        <Button component={Link} to="/regions/new" variant="light">
          Add a region
        </Button>
      </EmptyMessage>
    </Card>
  );
}

export function OverviewPage() {
  const query = api.useQuery('get', '/admin/overview', undefined, {
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <Page
      title="Overview"
      actions={<AddButton to="/alerts/new">Post an alert</AddButton>}
    >
      <QueryContent query={query}>
        {overview =>
          overview.propertyCount === 0 ? (
            <Welcome />
          ) : (
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              <Stack>
                <ActiveAlertsSection overview={overview} />
              </Stack>
              <Stack>
                <SpotlightSection overview={overview} />
                <MustSeesSection overview={overview} />
                <IncompletePropertiesSection overview={overview} />
              </Stack>
            </SimpleGrid>
          )
        }
      </QueryContent>
    </Page>
  );
}
