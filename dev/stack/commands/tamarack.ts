// npm run tamarack -- ARGUMENTS: the server's CLI with the development settings.
import { runScript } from '../errors';
import { checkServerPackages, runPoetry } from '../python';
import { DEVELOPMENT_STACK as stack } from '../stack';

runScript(() => {
  checkServerPackages(stack);
  const { status } = runPoetry(stack, ['tamarack', ...process.argv.slice(2)], {
    // File arguments are relative to the directory that npm was called in.
    cwd: process.env.INIT_CWD,
  });
  process.exitCode = status ?? 1;
});
