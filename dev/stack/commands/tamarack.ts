// npm run tamarack -- ARGUMENTS: the server's CLI with the development settings.
import { runScript } from '../errors';
import { checkServerPackages, runPoetry } from '../python';
import { DEVELOPMENT_STACK as stack } from '../stack';

// The `tamarack` script may run only in server/, where relative file arguments would be wrong.
const LAUNCHER =
  'import sys; from tamarack.cli import main; sys.argv[0] = "tamarack"; main()';

runScript(() => {
  checkServerPackages(stack);
  const args = ['python', '-c', LAUNCHER, ...process.argv.slice(2)];
  const { status } = runPoetry(stack, args, {
    // File arguments are relative to the directory that npm was called in.
    cwd: process.env.INIT_CWD,
  });
  process.exitCode = status ?? 1;
});
