// Writes the data of the app's Licenses screen.
const fs = require('node:fs');
const path = require('node:path');
const { collectLicenses } = require('./collect');

fs.writeFileSync(
  path.resolve(__dirname, '../../src/assets/licenses.json'),
  `${JSON.stringify(collectLicenses(), null, 2)}\n`,
);
