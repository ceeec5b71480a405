import { Card, Text } from '@mantine/core';
import { Smartphone } from 'lucide-react';

import { api, type Schemas } from '../api/client';
import { formatPhoneCount, PushContent, PushSummary } from './PushSummary';

function describeFollowers(recipientCount: number, propertyCount: number) {
  const target = propertyCount === 1 ? 'this property' : 'these properties';
  if (recipientCount === 0) {
    return 'will be notified. The alert still shows in the app.';
  }
  const verb = recipientCount === 1 ? 'follows' : 'follow';
  return `${verb} ${target} and will be notified`;
}

function UnreachableNotice({
  audience: { configuredPlatforms, unreachableCount },
}: {
  audience: Schemas['PushAudience'];
}) {
  const platformName = configuredPlatforms.includes('apns')
    ? 'Android'
    : 'iPhone';
  return (
    <Text size="sm" c="warning" mt="sm">
      Push is not set up for {platformName}, so{' '}
      {formatPhoneCount(unreachableCount)} won’t be notified.
    </Text>
  );
}

/** How many phones an alert for `propertyIds` would notify. */
export function PushAudience({ propertyIds }: { propertyIds: string[] }) {
  const query = api.useQuery('post', '/admin/push/audience', {
    body: { propertyIds },
  });
  return (
    <Card padding="md" role="status" aria-label="Push audience">
      <PushContent query={query}>
        {audience =>
          propertyIds.length === 0 ? (
            <PushSummary icon={Smartphone} title="Who is notified">
              Choose a property to see how many phones follow it.
            </PushSummary>
          ) : (
            <>
              <PushSummary
                icon={Smartphone}
                title={formatPhoneCount(audience.recipientCount)}
              >
                {describeFollowers(audience.recipientCount, propertyIds.length)}
              </PushSummary>
              {audience.unreachableCount > 0 && (
                <UnreachableNotice audience={audience} />
              )}
            </>
          )
        }
      </PushContent>
    </Card>
  );
}
