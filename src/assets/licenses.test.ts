import { collectLicenses } from '../../scripts/licenses/collect';
import licenses from './licenses.json';

test('licenses.json is current; if not, run "npm run generate:licenses"', () => {
  expect(licenses).toEqual(collectLicenses());
});
