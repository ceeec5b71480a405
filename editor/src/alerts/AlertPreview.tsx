import { Card, Group, Text } from '@mantine/core';
import { ChevronRight } from 'lucide-react';

import { SEVERITY_LABELS } from '../../../src/domain/alerts';
import { shortenPropertyName } from '../../../src/domain/labels';
import { useReferenceData } from '../api/ReferenceData';
import { LogoMark } from '../components/Logo';
import type { AlertValues } from './alertValues';
import { SEVERITY_ICONS } from './severity';

/** The notification, and the alert's card in the app. */
export function AlertPreview({ values }: { values: AlertValues }) {
  const { properties } = useReferenceData();
  const { severity, propertyIds } = values;
  const propertyName =
    properties.find(({ id }) => id === propertyIds[0])?.name ?? 'Property name';
  const title = values.title.trim() || 'Your title';
  const Icon = SEVERITY_ICONS[severity];
  return (
    <>
      <Card padding="md">
        <Group gap="sm" wrap="nowrap">
          <LogoMark size={36} />
          <div style={{ minWidth: 0 }}>
            <Text size="sm" fw={600}>
              {propertyName}
            </Text>
            <Text size="sm">
              {SEVERITY_LABELS[severity]}: {title}
            </Text>
            <Text size="sm" c="dimmed" lineClamp={2}>
              {values.body}
            </Text>
          </div>
        </Group>
      </Card>
      <Card padding="md" withBorder={false} bg={`var(--color-${severity}Tint)`}>
        <Group gap="sm" wrap="nowrap">
          <Icon size={22} color={`var(--color-${severity})`} />
          <div style={{ flex: 1, minWidth: 0 }}>
            <Text size="sm" fw={600}>
              {title}
            </Text>
            <Text size="xs" c="dimmed">
              <Text span inherit c={severity} fw={600}>
                {SEVERITY_LABELS[severity]}
              </Text>
              {` · ${shortenPropertyName(propertyName)}`}
            </Text>
          </div>
          <ChevronRight size={18} color="var(--color-textMuted)" />
        </Group>
      </Card>
    </>
  );
}
