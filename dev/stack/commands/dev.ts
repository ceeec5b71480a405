// npm run dev
import testLogins from '../../accounts/logins.json';
import { getAppAddresses, printSummary, type SummaryRow } from '../addresses';
import { runScript } from '../errors';
import { checkServerPackages, prepareServer } from '../python';
import { checkPortsAreFree, startServices } from '../runner';
import {
  getAppServices,
  getConsoleService,
  getServerServices,
} from '../services';
import {
  DEVELOPMENT_STACK as stack,
  getEnvironment,
  getLocalUrl,
} from '../stack';

runScript(async () => {
  const { ports } = stack;
  const services = [
    ...getServerServices(stack),
    ...getAppServices(ports),
    getConsoleService(ports),
  ];
  await checkPortsAreFree(services);
  checkServerPackages(stack);
  prepareServer(stack);

  const { cleanExit } = await startServices(services, getEnvironment(stack));
  printSummary([
    ...getAppAddresses(ports),
    ['Staff console', stack.consoleUrl],
    ...Object.entries(testLogins).map(
      ([role, { email, password }]): SummaryRow => [
        `Test ${role}`,
        `${email} / ${password}`,
      ],
    ),
    ['Mail inbox', getLocalUrl(ports.inbox)],
  ]);
  process.exitCode = (await cleanExit) ? 0 : 1;
});
