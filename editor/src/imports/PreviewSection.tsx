import { Card } from '@mantine/core';
import { FileQuestion } from 'lucide-react';

import { EmptyMessage } from '../components/EmptyMessage';
import { Section } from '../components/Section';
import { CountTiles } from './CountTiles';
import { NoteList } from './NoteList';
import { PreviewMap } from './PreviewMap';
import { RecordPreviewList } from './RecordPreviewList';
import type { ImportReport } from './useImportJob';

export function PreviewSection({ report }: { report: ImportReport }) {
  if (report.problem) {
    return (
      <Card role="alert">
        <EmptyMessage
          icon={FileQuestion}
          title="No preview yet"
          description={report.problem}
        />
        <NoteList notes={report.notes} />
      </Card>
    );
  }
  const { created, updated, unchanged } = report.counts;
  return (
    <Section title="Preview" description={report.summary}>
      <CountTiles counts={report.counts} rejectedLabel="Rejected" />
      <PreviewMap records={report.records} />
      <NoteList notes={report.notes} />
      <RecordPreviewList
        records={report.records}
        totalCount={created + updated + unchanged}
      />
    </Section>
  );
}
