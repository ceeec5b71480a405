import { skipToken, useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useParams } from 'react-router';

import { loadRecord, type RecordKind, type StoredRecord } from '../api/records';
import { QueryContent } from '../components/QueryContent';

export interface RecordProps<Kind extends RecordKind> {
  /** Null for a new record. */
  record: StoredRecord<Kind> | null;
}

interface Props<Kind extends RecordKind> {
  kind: Kind;
  component: ComponentType<RecordProps<Kind>>;
}

/** Renders `component` with the record of the route's `id`, if it has one. */
export function RecordLoader<Kind extends RecordKind>({
  kind,
  component: Component,
}: Props<Kind>) {
  const { id } = useParams();
  const query = useQuery({
    queryKey: ['record', kind, id],
    queryFn: id ? () => loadRecord(kind, id) : skipToken,
    // A form starts from the server's current version, and then owns its state.
    staleTime: 'static',
    gcTime: 0,
  });
  if (!id) {
    return <Component record={null} />;
  }
  return (
    <QueryContent query={query}>
      {record => <Component key={id} record={record} />}
    </QueryContent>
  );
}
