import {
  ActionIcon,
  Alert,
  Button,
  Group,
  Paper,
  Stack,
  Text,
} from '@mantine/core';
import { CircleAlert, Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

export function AddItemButton({
  onClick,
  children,
}: {
  onClick: () => void;
  children: string;
}) {
  return (
    <Group>
      <Button
        variant="light"
        leftSection={<Plus size={18} />}
        onClick={onClick}
      >
        {children}
      </Button>
    </Group>
  );
}

interface RemoveProps {
  /** Such as "Rule 2". */
  label: string;
  onRemove: () => void;
  isDisabled?: boolean;
}

export function RemoveItemButton({ label, onRemove, isDisabled }: RemoveProps) {
  return (
    <ActionIcon
      aria-label={`Remove ${label.toLowerCase()}`}
      onClick={onRemove}
      disabled={isDisabled}
      bg={isDisabled ? 'transparent' : undefined}
      opacity={isDisabled ? 0.4 : 1}
    >
      <Trash2 size={18} />
    </ActionIcon>
  );
}

/** The fields of one list item, under the label by which errors refer to it. */
export function ItemCard({
  label,
  onRemove,
  children,
}: RemoveProps & { children: ReactNode }) {
  return (
    <Paper withBorder role="group" aria-label={label} p="sm" pt={0}>
      <Group justify="space-between" mr={-12}>
        <Text size="sm" fw={700} c="accent">
          {label}
        </Text>
        <RemoveItemButton label={label} onRemove={onRemove} />
      </Group>
      <Stack gap="sm">{children}</Stack>
    </Paper>
  );
}

/** An error about a list as a whole, such as two items that overlap. */
export function ListError({ error }: { error: ReactNode }) {
  return (
    error && (
      <Alert
        color="closure"
        icon={<CircleAlert />}
        tabIndex={-1}
        mod="invalid-group"
      >
        {error}
      </Alert>
    )
  );
}
