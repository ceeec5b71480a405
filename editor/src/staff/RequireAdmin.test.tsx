import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';

import { renderConsole } from '../../test/renderConsole';

test('an editor who opens the staff page is told that it is for admins', async () => {
  const { getRequests } = renderConsole('/staff');

  await screen.findByText('For admins only');

  expect(getRequests('GET /admin/staff')).toEqual([]);
});
