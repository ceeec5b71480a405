import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api, type Schemas } from '../api/client';

export type ImportJob = Schemas['ImportJob'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportReport = Schemas['ImportReport'];

/** What the parts of the review form receive. */
export interface OptionsProps {
  report: ImportReport;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

const POLL_INTERVAL_MS = 400;

export function isRunning(job: ImportJob | undefined): boolean {
  return job?.status === 'previewing' || job?.status === 'applying';
}

export function useImportJobQuery(id: string) {
  return api.useQuery(
    'get',
    '/admin/imports/{id}',
    { params: { path: { id } } },
    {
      refetchInterval: ({ state }) => isRunning(state.data) && POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
    },
  );
}

/** Holds the editor's options, and starts a new preview whenever they change. */
export function useImportEditor(job: ImportJob) {
  const queryClient = useQueryClient();
  const params = { path: { id: job.id } };
  const [options, setOptions] = useState(job.options);

  // The server drops the report during a run, but the form must stay on screen.
  const [report, setReport] = useState(job.report);
  if (job.report && job.report !== report) {
    setReport(job.report);
  }

  const mutationOptions = {
    // One at a time, so that the last choice is the last to arrive.
    scope: { id: job.id },
    onSuccess: (startedJob: ImportJob) => {
      const { queryKey } = api.queryOptions('get', '/admin/imports/{id}', {
        params,
      });
      queryClient.setQueryData(queryKey, startedJob);
    },
  };
  const preview = api.useMutation(
    'post',
    '/admin/imports/{id}/preview',
    mutationOptions,
  );
  const apply = api.useMutation(
    'post',
    '/admin/imports/{id}/apply',
    mutationOptions,
  );

  function changeOptions(changes: Partial<ImportOptions>) {
    const body = { ...options, ...changes, skipRejected: false };
    setOptions(body);
    apply.reset();
    preview.mutate({ params, body });
  }

  return {
    options,
    report,
    isPreviewing: preview.isPending || job.status === 'previewing',
    isApplying: apply.isPending || job.status === 'applying',
    previewError: preview.error?.message ?? job.error,
    applyError: apply.error,
    changeOptions,
    setSkipRejected: (skipRejected: boolean) =>
      setOptions({ ...options, skipRejected }),
    startImport: () => apply.mutate({ params, body: options }),
  };
}
