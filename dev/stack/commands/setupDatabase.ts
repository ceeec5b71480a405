// npm run db:setup
import { runScript } from '../errors';
import { checkServerPackages, runDatabaseCommand } from '../python';
import { DEVELOPMENT_STACK as stack } from '../stack';

runScript(() => {
  checkServerPackages(stack);
  runDatabaseCommand(stack, 'setup');
  console.log(
    'The database is up to date. Import files with `npm run tamarack -- import`.',
  );
});
