import { Button, Group, Radio, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { api } from '../api/client';
import { ErrorAlert } from '../components/ErrorAlert';
import { Section } from '../components/Section';
import { ExportSection } from './ExportSection';
import classes from './imports.module.css';
import { ImportSteps } from './ImportSteps';
import { belongsToProperty, KIND_NAMES, KINDS, type ImportKind } from './kinds';

const MAX_FILE_MEGABYTES = 250;
const TOO_LARGE_MESSAGE = `This file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`;
const SEVERAL_FILES_MESSAGE =
  'Choose one file. If it is a shapefile, zip its parts together first.';

function KindCard({ kind }: { kind: ImportKind }) {
  const { icon: Icon, label } = KINDS[kind];
  return (
    <Radio.Card value={kind} className={classes.kind}>
      <Icon size={22} />
      {label}
    </Radio.Card>
  );
}

export function UploadStep({
  onUpload,
}: {
  onUpload: (jobId: string) => void;
}) {
  const [searchParams, setSearchParams] = useSearchParams();
  const kind =
    KIND_NAMES.find(name => name === searchParams.get('kind')) ?? 'properties';
  const property = belongsToProperty(kind)
    ? searchParams.get('propertyId')
    : null;
  const [refusal, setRefusal] = useState<string | null>(null);
  const upload = api.useMutation('post', '/admin/imports', {
    onSuccess: job => onUpload(job.id),
  });

  function selectKind(value: string) {
    setSearchParams(
      { ...Object.fromEntries(searchParams), kind: value },
      { replace: true },
    );
  }

  function uploadFile([file]: File[]) {
    if (file) {
      setRefusal(null);
      upload.mutate({
        params: { query: { fileName: file.name, kind, property } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // The generated type of a binary body is `string`.
        body: '',
        bodySerializer: () => file,
      });
    }
  }

  return (
    <>
      <ImportSteps activeIndex={0} />
      <div className={classes.uploadColumns}>
        <Section title="Choose a file">
          <Radio.Group
            label="What does it hold?"
            description={KINDS[kind].requirements}
            value={kind}
            onChange={selectKind}
          >
            <div className={classes.kinds}>
              {KIND_NAMES.map(name => (
                <KindCard key={name} kind={name} />
              ))}
            </div>
          </Radio.Group>
          <Dropzone
            className={classes.dropzone}
            multiple={false}
            maxSize={MAX_FILE_MEGABYTES * 1024 * 1024}
            loading={upload.isPending}
            inputProps={{ 'aria-label': 'File to import' }}
            onDrop={uploadFile}
            onReject={files =>
              setRefusal(
                files.length > 1 ? SEVERAL_FILES_MESSAGE : TOO_LARGE_MESSAGE,
              )
            }
          >
            <Stack align="center" gap="sm" ta="center">
              <FileUp
                size={36}
                strokeWidth={1.5}
                className={classes.dropzoneIcon}
              />
              <Group justify="center" gap="sm">
                <Text fw={600} visibleFrom="sm">
                  Drop a file here, or
                </Text>
                <Button component="span">Browse</Button>
              </Group>
              <Text size="sm" c="dimmed">
                {KINDS[kind].formats}, up to {MAX_FILE_MEGABYTES}&nbsp;MB
              </Text>
            </Stack>
          </Dropzone>
          <ErrorAlert error={refusal ? { message: refusal } : upload.error} />
        </Section>
        <ExportSection />
      </div>
    </>
  );
}
