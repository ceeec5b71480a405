import path from 'node:path';
import { parseArgs } from 'node:util';

import { writeSampleFiles } from '../sample/files';
import { createFakeApi } from './server';

async function startFakeApi() {
  const { port } = parseArgs({
    options: { port: { type: 'string', default: '8000' } },
  }).values;
  const directory = path.join(__dirname, '../../.local/fake-api', port);
  await writeSampleFiles(directory, new Date());
  createFakeApi(directory).listen(Number(port), () => {
    console.log(`Serving the sample at http://localhost:${port}/content`);
  });
}

startFakeApi();
