import { Alert, List } from '@mantine/core';
import { Info } from 'lucide-react';

export function NoteList({ notes }: { notes: string[] }) {
  return (
    notes.length > 0 && (
      <Alert color="info" icon={<Info />} role="note" py="sm">
        <List listStyleType="none" size="sm" spacing="xs" p={0}>
          {[...new Set(notes)].map(note => (
            <List.Item key={note}>{note}</List.Item>
          ))}
        </List>
      </Alert>
    )
  );
}
