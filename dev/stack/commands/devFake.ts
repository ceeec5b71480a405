// npm run dev:fake
import { getAppAddresses, printSummary } from '../addresses';
import { runScript } from '../errors';
import { checkPortsAreFree, startServices } from '../runner';
import { getAppServices, getFakeApiService } from '../services';
import { DEVELOPMENT_STACK as stack } from '../stack';

runScript(async () => {
  const { ports } = stack;
  const services = [getFakeApiService(ports), ...getAppServices(ports)];
  await checkPortsAreFree(services);

  const { cleanExit } = await startServices(stack, services);
  printSummary(getAppAddresses(ports));
  process.exitCode = (await cleanExit) ? 0 : 1;
});
