import { Button, Stack } from '@mantine/core';
import { useSearchParams } from 'react-router';

import { Page } from '../components/Page';
import { QueryContent } from '../components/QueryContent';
import { ImportJobView } from './ImportJobView';
import { UploadStep } from './UploadStep';
import { useImportJobQuery } from './useImportJob';

function ImportJobLoader({ id, onClose }: { id: string; onClose: () => void }) {
  const query = useImportJobQuery(id);
  return (
    <Stack>
      <QueryContent query={query}>
        {job => (
          <ImportJobView job={job} pollError={query.error} onClose={onClose} />
        )}
      </QueryContent>
      {query.error && !query.data && (
        <Button variant="default" onClick={onClose} mx="auto">
          Choose a file
        </Button>
      )}
    </Stack>
  );
}

/** The job's id is in the address, so that a reload returns to it. */
export function ImportPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const jobId = searchParams.get('job');

  function showJob(id: string | null) {
    const nextParams = new URLSearchParams(searchParams);
    if (id) {
      nextParams.set('job', id);
    } else {
      nextParams.delete('job');
    }
    setSearchParams(nextParams, { replace: id === null });
  }

  return (
    <Page
      title="Import"
      description="Bring in the spreadsheets and GIS files you already have. Nothing is saved until you confirm."
    >
      {jobId ? (
        <ImportJobLoader key={jobId} id={jobId} onClose={() => showJob(null)} />
      ) : (
        <UploadStep onUpload={showJob} />
      )}
    </Page>
  );
}
