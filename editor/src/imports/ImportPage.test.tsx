import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';

import { clickText, fillField } from '../../test/interactions';
import { createErrorResponse, renderConsole } from '../../test/renderConsole';

const REPORT = {
  problem: null,
  problemOption: null,
  layers: ['regions.csv'],
  columns: ['Code', 'Sign'].map(header => ({
    header,
    examples: ['Lakes'],
    isYesNo: false,
  })),
  fields: [{ field: 'name', label: 'Name', isRequired: true, header: 'Code' }],
  amenityColumns: [],
  valueMappings: [],
  counts: { created: 1, updated: 0, unchanged: 0, rejected: 0 },
  summary: '1 region',
  notes: [],
  rejections: [],
  records: [],
};
const JOB = {
  id: 'job',
  fileName: 'regions.csv',
  options: { kind: 'regions', columns: {}, values: {}, skipRejected: false },
  status: 'ready',
  stage: 'matching',
  progress: 1,
  error: null,
  report: REPORT,
};

function renderJob(changes, routes = {}) {
  return renderConsole('/import?job=job', {
    'GET /admin/imports/job': { ...JOB, ...changes },
    ...routes,
  });
}

function getImportButton() {
  return screen.getByText('Import 1 change').closest('button');
}

test('an upload takes its kind and property from the address', async () => {
  const { getRequests } = renderConsole('/import?kind=trails&propertyId=east');

  await userEvent.upload(
    await screen.findByLabelText('File to import'),
    new File(['<gpx/>'], 'loop.gpx'),
  );

  await waitFor(() =>
    expect(getRequests('POST /admin/imports')[0].query).toEqual({
      fileName: 'loop.gpx',
      kind: 'trails',
      property: 'east',
    }),
  );
});

test('a running import shows its stage and progress', async () => {
  renderJob({
    status: 'applying',
    stage: 'saving',
    progress: 0.8,
    report: null,
  });

  await screen.findByText('Saving…');

  expect(screen.getByText('80%')).toBeTruthy();
});

test('an unreadable file shows its cause', async () => {
  renderJob({ status: 'failed', error: 'This is a PDF.', report: null });

  expect(await screen.findByText('This is a PDF.')).toBeTruthy();
});

test('options whose preview failed cannot be imported', async () => {
  renderJob(
    {},
    {
      'POST /admin/imports/job/preview': createErrorResponse(
        503,
        'The database is down.',
      ),
    },
  );

  await fillField('Name', 'Sign');

  await screen.findByText('The database is down.');
  expect(getImportButton().disabled).toBe(true);
});

test('a failed request to import keeps the preview', async () => {
  renderJob(
    {},
    {
      'POST /admin/imports/job/apply': createErrorResponse(
        503,
        'The database is down.',
      ),
    },
  );

  await clickText('Import 1 change');

  await screen.findByText('The database is down.');
  expect(getImportButton().disabled).toBe(false);
});

test('cancelling discards the upload', async () => {
  const { getRequests } = renderJob({});

  await clickText('Cancel');

  await waitFor(() =>
    expect(getRequests('DELETE /admin/imports/job')).toHaveLength(1),
  );
});

test('an expired upload leads back to choosing a file', async () => {
  renderConsole('/import?job=expired');

  await clickText('Choose a file');

  expect(await screen.findByLabelText('File to import')).toBeTruthy();
});
